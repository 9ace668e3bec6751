import pg from 'pg';

// SQLSTATE values from Appendix A of the PostgreSQL manual.
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';
const FEATURE_NOT_SUPPORTED = '0A000';
const DATA_EXCEPTION_CLASS = '22';

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

/** True if a migration changed the columns that a prepared statement returns. */
export function isStaleStatement(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FEATURE_NOT_SUPPORTED;
}

export function isDataException(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS) === true;
}

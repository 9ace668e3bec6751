const WORKSPACE_TESTS = '^[^/]+/test/';

/** Forbids the source of `workspace` to import from any of `forbiddenWorkspaces`. */
function forbidImports(workspace, forbiddenWorkspaces) {
  return {
    name: `${workspace}-imports`,
    severity: 'error',
    from: { path: `^${workspace}/`, pathNot: WORKSPACE_TESTS },
    to: { path: [`^(${forbiddenWorkspaces.join('|')})/`, WORKSPACE_TESTS] },
  };
}

export default {
  forbidden: [
    forbidImports('core', ['server', 'app', 'web', 'dev', 'bench', 'test']),
    forbidImports('server', ['app', 'web', 'dev', 'bench', 'test']),
    forbidImports('app', ['server', 'web', 'dev', 'bench', 'test']),
    forbidImports('web', ['server', 'dev', 'bench', 'test', 'app/phone']),
    forbidImports('dev', ['bench', 'test']),
    forbidImports('bench', ['test']),
    {
      name: 'device-is-handed-in',
      severity: 'error',
      from: { path: '^app/src/' },
      to: { path: '^app/phone/' },
    },
    {
      name: 'features-are-the-top-layer',
      severity: 'error',
      from: { path: '^server/src/(platform|ledger|gateways)/' },
      to: { path: '^server/src/features/' },
    },
    {
      name: 'no-feature-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^server/src/features/[^/]+$' },
      to: { path: '^server/src/features/', circular: true },
    },
    {
      name: 'no-module-cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    exclude: ['node_modules', '/dist/', '/\\.expo/'],
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};

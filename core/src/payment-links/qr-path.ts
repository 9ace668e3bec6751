/** Converts the modules of a QR code to SVG path data, with one unit per module. */
export function buildQrPath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => {
      const darkRuns = [...row.map(Number).join('').matchAll(/1+/g)];
      return darkRuns.map((run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`);
    })
    .join('');
}

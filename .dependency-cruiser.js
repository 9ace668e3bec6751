const WORKSPACE_TESTS = '^[^/]+/test/';
const SHARED_COMPONENTS = '^app/src/components/(ui|layout|form|money|charts)/';

/** Forbids the source of `workspace` to import from any of `forbiddenWorkspaces`. */
function forbidImports(workspace, forbiddenWorkspaces) {
  return {
    name: `${workspace}-imports`,
    severity: 'error',
    from: { path: `^${workspace}/`, pathNot: WORKSPACE_TESTS },
    to: { path: [`^(${forbiddenWorkspaces.join('|')})/`, WORKSPACE_TESTS] },
  };
}

/** Forbids the `layers` of the app to import from any of `higherLayers`. */
function forbidAppImports(layers, higherLayers) {
  return {
    name: 'app-layers',
    severity: 'error',
    from: { path: `^app/src/(${layers.join('|')})/` },
    to: { path: `^app/src/(${higherLayers.join('|')})/` },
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
    forbidAppImports(
      ['constants', 'i18n', 'store', 'services'],
      ['hooks', 'components', 'screens'],
    ),
    forbidAppImports(['hooks'], ['components', 'screens']),
    forbidAppImports(['components'], ['screens']),
    {
      name: 'shared-components-know-no-feature',
      severity: 'error',
      from: { path: SHARED_COMPONENTS },
      to: { path: '^app/src/components/', pathNot: SHARED_COMPONENTS },
    },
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

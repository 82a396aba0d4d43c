const TEST_FILES = '\\.test\\.tsx?$';

function forbidImports(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_FILES }, to };
}

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      // deferredModules is only imported dynamically, so it cannot affect evaluation order.
      to: { circular: true, viaOnly: { pathNot: 'features/deferredModules\\.ts$' } },
    },
    forbidImports('release-code-has-no-tooling', '^(core|mobile|functions)/', {
      path: '^(dev|test|bench)/',
    }),
    forbidImports('core-imports-no-workspace', '^core/', { path: '^(mobile|functions)/' }),
    forbidImports('core-imports-no-node-module', '^core/', { dependencyTypes: ['core'] }),
    forbidImports('core-imports-no-framework', '^core/', {
      path: 'node_modules/@?(react|expo|firebase|zustand)',
    }),
    forbidImports('app-imports-no-server', '^mobile/', { path: '^functions/' }),
    forbidImports('server-imports-no-app', '^functions/', { path: '^mobile/' }),
    forbidImports('ui-imports-no-app-state', '^mobile/src/(ui|strings)/', {
      path: '^mobile/src/(app|features|store)/',
    }),
    forbidImports('store-imports-no-screen', '^mobile/src/store/', {
      path: '^mobile/src/(app|features|ui)/',
    }),
    forbidImports('features-import-no-app-root', '^mobile/src/features/', {
      path: '^mobile/src/app/',
    }),
    forbidImports('only-the-app-entry-imports-adapters', '^mobile/src/(?!adapters/)', {
      path: '^mobile/(src/adapters|widgets)/',
    }),
    forbidImports(
      'only-the-server-entry-imports-adapters',
      '^functions/src/(?!adapters/|index\\.ts)',
      { path: '^functions/src/adapters/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[a-z]+/(dist|ios|android|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};

import { buildSync } from 'esbuild';
import { createContext, runInContext } from 'node:vm';

function bundleRuntimeFile(fileName) {
  const { outputFiles } = buildSync({
    entryPoints: [`node_modules/expo-widgets/bundle/${fileName}.ts`],
    bundle: true,
    write: false,
    format: 'cjs',
    jsx: 'automatic',
    tsconfigRaw: {},
    define: { __DEV__: 'false' },
    external: ['expo', 'expo-modules-core', 'react', 'react-native*'],
  });
  return outputFiles[0].text;
}

// The JavaScript half of the widget extension, with the replacements of its own Metro config.
const RUNTIME_SOURCES = {
  main: bundleRuntimeFile('index'),
  expo: bundleRuntimeFile('expo-stub'),
  'expo-modules-core': bundleRuntimeFile('expo-modules-core-stub'),
  react: bundleRuntimeFile('react-stub'),
  'react/jsx-runtime': bundleRuntimeFile('jsx-runtime-stub'),
  'react-native': bundleRuntimeFile('react-native-stub'),
};

/** Evaluates `layoutSource` in isolation, where a reference to any of the app's modules throws. */
export function loadWidgetLayout(layoutSource) {
  const context = createContext({ Date });

  function requireModule(name) {
    const module = { exports: {} };
    const factorySource = `(module, require) => {${RUNTIME_SOURCES[name] ?? ''}}`;
    runInContext(factorySource, context)(module, requireModule);
    return module.exports;
  }

  requireModule('main');
  context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
  return { render: context.__expoWidgetRender, handlePress: context.__expoWidgetHandlePress };
}

/** The props of `node` and of all its descendants. */
export function listNodeProps(node) {
  if (!node) return [];
  return [node.props, ...[node.props.children].flat().flatMap(listNodeProps)];
}

export function listTexts(node) {
  return listNodeProps(node).flatMap(({ text, title }) => text ?? title ?? []);
}

import { parseSync, traverse } from '@babel/core';

import { readSourceFiles } from '../support/sourceFiles';

const LIBRARY_WORKLETS = ['scheduleOnRN', 'withSpring', 'withTiming'];
const WORKLET_HOOKS = ['useAnimatedStyle', 'useDerivedValue'];

function isWorklet({ node, parent }) {
  return (
    node.body.directives?.some((directive) => directive.value.value === 'worklet') ||
    WORKLET_HOOKS.includes(parent.callee?.name)
  );
}

const exportedWorkletNames = new Set(LIBRARY_WORKLETS);
const calls = [];

for (const { name, text } of readSourceFiles('src', /(?<!\.d)\.tsx?$/)) {
  const plugins = name.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'];
  traverse(parseSync(text, { configFile: false, parserOpts: { plugins } }), {
    FunctionDeclaration(path) {
      if (isWorklet(path)) {
        exportedWorkletNames.add(path.node.id.name);
      }
    },
    CallExpression(path) {
      const calleeName = path.node.callee.name;
      if (calleeName && path.findParent((parent) => parent.isFunction() && isWorklet(parent))) {
        calls.push({
          fileName: name,
          calleeName,
          start: path.node.start,
          binding: path.scope.getBinding(calleeName),
        });
      }
    },
  });
}

function isSafeCall({ calleeName, start, binding }) {
  if (binding?.kind === 'module') {
    return exportedWorkletNames.has(calleeName);
  }
  // A worklet is not hoisted, so it must be declared before a worklet that captures it.
  return binding?.path.isFunction() && isWorklet(binding.path) && binding.path.node.start < start;
}

// Neither Jest nor the browser has a UI thread, on which any other call would throw.
it('worklets call only worklets', () => {
  expect(calls).not.toEqual([]);
  expect(
    calls.filter((call) => !isSafeCall(call)).map((call) => `${call.fileName}: ${call.calleeName}`),
  ).toEqual([]);
});

// Generates the Java specs without the Android SDK, and fails if the Kotlin does not override
// each of their abstract methods with matching parameter and return types.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/codegen';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/quoin';

const IMPLEMENTATIONS = [
  { javaFile: 'app/quoin/specs/NativeLauncherSpec.java', kotlinFile: 'LauncherModule.kt' },
  {
    javaFile: 'com/facebook/react/viewmanagers/QuoinWidgetViewManagerInterface.java',
    kotlinFile: 'widgets/WidgetViewManager.kt',
  },
];

const KOTLIN_TYPE_BY_JAVA_TYPE = {
  boolean: 'Boolean',
  double: 'Double',
  int: 'Int',
  void: 'Unit',
  T: 'WidgetContainerView',
};

const JAVA_ABSTRACT_METHOD = /^ {2}(?:public abstract )?((?:@Nullable )?\w+) (\w+)\(([^)]*)\);/gm;
const KOTLIN_OVERRIDE = /override fun (\w+)\(([^)]*)\)(?:: (\w+\??))?/g;

function runNodeScript(scriptPath, scriptArguments) {
  execFileSync(process.execPath, [scriptPath, ...scriptArguments], { stdio: 'inherit' });
}

function generateSpecs() {
  const { codegenConfig } = JSON.parse(readFileSync('package.json', 'utf8'));
  const schemaPath = path.join(OUTPUT_DIRECTORY, 'schema.json');
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runNodeScript('node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform=android',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  runNodeScript('node_modules/react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${OUTPUT_DIRECTORY}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
}

/** Converts a Java type, with an optional `@Nullable` before it and a name after it. */
function toKotlinType(javaDeclaration) {
  const [, annotation, javaType] = javaDeclaration.match(/(@Nullable )?(\w+)/);
  return `${KOTLIN_TYPE_BY_JAVA_TYPE[javaType] ?? javaType}${annotation ? '?' : ''}`;
}

function splitParameters(parameterList) {
  return parameterList.split(',').filter((parameter) => parameter.trim() !== '');
}

function formatSignature(name, parameterTypes, returnType) {
  return `${name}(${parameterTypes.join(', ')}): ${returnType}`;
}

function readAbstractSignatures(javaFile) {
  const source = readFileSync(path.join(OUTPUT_DIRECTORY, 'java', javaFile), 'utf8');
  return [...source.matchAll(JAVA_ABSTRACT_METHOD)].map(([, returnType, name, parameters]) =>
    formatSignature(name, splitParameters(parameters).map(toKotlinType), toKotlinType(returnType)),
  );
}

function readOverrideSignatures(kotlinFile) {
  const source = readFileSync(path.join(KOTLIN_DIRECTORY, kotlinFile), 'utf8');
  return [...source.matchAll(KOTLIN_OVERRIDE)].map(([, name, parameters, returnType = 'Unit']) => {
    const types = splitParameters(parameters).map((parameter) => parameter.split(':')[1].trim());
    return formatSignature(name, types, returnType);
  });
}

function checkImplementation({ javaFile, kotlinFile }) {
  const expectedSignatures = readAbstractSignatures(javaFile);
  if (expectedSignatures.length === 0) {
    throw new Error(`Found no abstract method in ${javaFile}`);
  }
  const overrides = readOverrideSignatures(kotlinFile);
  const missingSignatures = expectedSignatures.filter((expected) => !overrides.includes(expected));
  for (const signature of missingSignatures) {
    console.error(`${kotlinFile} does not override ${signature}`);
    process.exitCode = 1;
  }
  const overrideCount = expectedSignatures.length - missingSignatures.length;
  console.log(`${kotlinFile}: ${overrideCount} of ${expectedSignatures.length} methods overridden`);
}

process.chdir(path.join(import.meta.dirname, '..'));
generateSpecs();
IMPLEMENTATIONS.forEach(checkImplementation);

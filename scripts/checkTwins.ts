// The app is type-checked against each `x.ts`, while a browser gets `x.web.ts` in its place.
import { relative } from 'node:path';
import ts from 'typescript';
import { filesUnder } from './build/step';
import { fromRoot, root } from './paths';

const ENDING = /(\.web)?\.tsx?$/;

function appOptions(): ts.CompilerOptions {
  const { config } = ts.readConfigFile(fromRoot('mobile/tsconfig.json'), (path) =>
    ts.sys.readFile(path),
  ) as { config: unknown };
  return ts.parseJsonConfigFileContent(config, ts.sys, fromRoot('mobile')).options;
}

/** Values only: a web twin takes its types from the other. */
function exportsOf(program: ts.Program, path: string): Map<string, ts.Type> {
  const checker = program.getTypeChecker();
  const source = program.getSourceFile(path);
  const module = source && checker.getSymbolAtLocation(source);
  const values = module ? checker.getTypeOfSymbol(module).getProperties() : [];
  return new Map(values.map((value) => [value.name, checker.getTypeOfSymbol(value)]));
}

function differences(program: ts.Program, paths: string[]): string[] {
  const [web, tablet] = [true, false].map((forWeb) =>
    paths.find((path) => /\.web\.tsx?$/.test(path) === forWeb),
  );
  if (!web || !tablet) return ['has no twin'];
  const checker = program.getTypeChecker();
  const [wanted, given] = [exportsOf(program, tablet), exportsOf(program, web)];
  return [...new Set([...wanted.keys(), ...given.keys()])].flatMap((name) => {
    const [theirs, ours] = [wanted.get(name), given.get(name)];
    if (!ours) return `lacks ${name} on the web`;
    if (!theirs) return `lacks ${name} on tablets`;
    if (checker.isTypeAssignableTo(ours, theirs)) return [];
    return `has ${name} on the web as ${checker.typeToString(ours)}, not ${checker.typeToString(theirs)}`;
  });
}

const files = filesUnder(process.argv[2] ?? fromRoot('mobile/src/platform'));
const program = ts.createProgram(
  [...files, ...filesUnder(fromRoot('mobile/src')).filter((path) => path.endsWith('.d.ts'))],
  appOptions(),
);
const stemOf = (path: string): string => path.replace(ENDING, '');
const problems = [...new Set(files.map(stemOf))].flatMap((stem) =>
  differences(
    program,
    files.filter((path) => stemOf(path) === stem),
  ).map((text) => `${relative(root, stem)} ${text}`),
);

for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;

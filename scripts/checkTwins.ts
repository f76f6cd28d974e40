// The app is type-checked against each `x.ts`, while a browser gets `x.web.ts` in its place.
import { relative } from 'node:path';
import ts from 'typescript';
import { filesUnder } from './build/step';
import { fromRoot, root } from './paths';

const WEB_SUFFIX = /\.web(?=\.tsx?$)/;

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

function differences(program: ts.Program, web: string, files: string[]): string[] {
  const stem = web.replace(/\.web\.tsx?$/, '');
  const tablet = files.find((path) => path === `${stem}.ts` || path === `${stem}.tsx`);
  if (!tablet) return ['has no twin'];
  const checker = program.getTypeChecker();
  const [wanted, given] = [exportsOf(program, tablet), exportsOf(program, web)];
  return [...new Set([...wanted.keys(), ...given.keys()])].flatMap((name) => {
    const [theirs, ours] = [wanted.get(name), given.get(name)];
    if (!ours) return `lacks ${name}`;
    if (!theirs) return `exports ${name}, which its twin lacks`;
    if (checker.isTypeAssignableTo(ours, theirs)) return [];
    return `exports ${name} as ${checker.typeToString(ours)}, not ${checker.typeToString(theirs)}`;
  });
}

const folder = process.argv[2] ?? fromRoot('mobile/src');
const files = filesUnder(folder).filter((path) => /\.tsx?$/.test(path));
const program = ts.createProgram(files, appOptions());
const problems = files
  .filter((path) => WEB_SUFFIX.test(path))
  .flatMap((web) =>
    differences(program, web, files).map((text) => `${relative(root, web)} ${text}`),
  );

for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;

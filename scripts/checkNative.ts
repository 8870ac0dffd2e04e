// Usage: npm run check:native [-- CHECK_NAME...]
import { checkAndroidManifest } from './native/checkAndroidManifest';
import { checkAssets } from './native/checkAssets';
import { checkAutolinking } from './native/checkAutolinking';
import { checkBundles } from './native/checkBundles';
import { checkCodegen } from './native/checkCodegen';
import { checkInfoPlist } from './native/checkInfoPlist';
import { checkSyntax } from './native/checkSyntax';
import { checkXcodeProject } from './native/checkXcodeProject';

/** Each check returns its problems. Paths are relative to the working directory. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  syntax: checkSyntax,
  manifest: checkAndroidManifest,
  plist: checkInfoPlist,
  xcode: checkXcodeProject,
  assets: checkAssets,
  codegen: checkCodegen,
  autolinking: checkAutolinking,
  bundles: checkBundles,
};

async function runCheck(name: string): Promise<string[]> {
  const check = CHECKS[name];
  try {
    return check ? await check() : [`Unknown check; expected one of ${Object.keys(CHECKS)}.`];
  } catch (error) {
    return [String(error)];
  }
}

async function runChecks(names: string[]): Promise<void> {
  for (const name of names) {
    const problems = await runCheck(name);
    console.log(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${name}`);
    for (const problem of problems) {
      console.log(`      ${problem}`);
      process.exitCode = 1;
    }
  }
}

const requestedNames = process.argv.slice(2);
void runChecks(requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS));

// Checks what can be checked in android/ and ios/ without the platform SDKs. It compiles nothing.
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkModuleSignatures } from './native/checkModuleSignatures';
import { checkSyntax } from './native/checkSyntax';
import { checkXcodeProject } from './native/checkXcodeProject';

// Each check returns its error messages.
const CHECKS: Record<string, () => string[]> = {
  'Kotlin, Swift and XML syntax': checkSyntax,
  'TurboModule signatures': checkModuleSignatures,
  'Android components and resources': checkAndroidProject,
  'Xcode target': checkXcodeProject,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck();
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}

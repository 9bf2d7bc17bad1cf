// The native build steps that need neither Xcode nor the Android SDK: autolinking and codegen.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const nativePackageNames = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

const config = JSON.parse(execFileSync('react-native', ['config']));
for (const platform of ['ios', 'android']) {
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }
  const unlinkedNames = nativePackageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
}
console.log(
  `${nativePackageNames.length} native packages autolink on both platforms`,
);

execFileSync('react-native', [
  'codegen',
  '--platform=all',
  '--outputPath=build/codegen',
]);
console.log('Codegen succeeded for both platforms');

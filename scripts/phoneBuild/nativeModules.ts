import {readdirSync} from 'node:fs';
import path from 'node:path';
import {OUTPUT_DIRECTORY, runReactNativeCli, type Platform} from './tools';

const SHARED_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-background-fetch',
  'react-native-config',
  'react-native-device-info',
  'react-native-encrypted-storage',
  'react-native-get-random-values',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-svg',
];

/** The libraries whose native code the adapters call. */
const REQUIRED_LIBRARIES: Record<Platform, string[]> = {
  ios: [
    ...SHARED_LIBRARIES,
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
    'react-native-nitro-modules',
  ],
  android: [...SHARED_LIBRARIES, 'react-native-health-connect'],
};

/** What codegen must make of device/specs. */
const GENERATED_SPEC_FILES: Record<Platform, string> = {
  ios: 'MichikusaSpec.h',
  android: 'NativeStepRecorderSpec.java',
};

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

/** Returns the number of libraries that Gradle or CocoaPods would link. */
export function checkAutolinking(platform: Platform): number {
  const {dependencies} = JSON.parse(
    runReactNativeCli(['config', `--platform=${platform}`]),
  ) as AutolinkingConfig;
  const linkedLibraries = Object.keys(dependencies).filter(
    name => dependencies[name]?.platforms[platform],
  );
  const missingLibraries = REQUIRED_LIBRARIES[platform].filter(
    name => !linkedLibraries.includes(name),
  );
  if (missingLibraries.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${missingLibraries.join(', ')}`,
    );
  }
  return linkedLibraries.length;
}

export function runCodegen(platform: Platform): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen', platform);
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const expectedFile = GENERATED_SPEC_FILES[platform];
  const generatedFiles = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  if (!generatedFiles.some(file => path.basename(file) === expectedFile)) {
    throw new Error(
      `Codegen did not write ${expectedFile} to ${outputDirectory}.`,
    );
  }
}

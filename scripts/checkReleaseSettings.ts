// Gradle and Xcode run this from the project root before every release build.
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {findReleaseSettingErrors} from './phoneBuild/releaseSettings';

// The same file that react-native-config compiles into the app.
const settingsPath = process.env.ENVFILE || '.env';
const errors = existsSync(settingsPath)
  ? findReleaseSettingErrors(parseEnv(readFileSync(settingsPath, 'utf8')))
  : ['The file does not exist. Start from .env.example.'];

for (const error of errors) {
  console.error(`error: ${settingsPath}: ${error}`);
  process.exitCode = 1;
}

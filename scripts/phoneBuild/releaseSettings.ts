import {isIP} from 'node:net';

const SETTING_NAMES = ['API_URL', 'GOOGLE_MAPS_API_KEY'];
const LOCAL_HOST_PATTERN = /^[^.]*$|\.(localhost|local|internal|test)$/;

function isPublicHttpsOrigin(address: string): boolean {
  if (!URL.canParse(address)) {
    return false;
  }
  const {protocol, hostname, origin} = new URL(address);
  return (
    protocol === 'https:' &&
    origin === address &&
    !isIP(hostname) &&
    !LOCAL_HOST_PATTERN.test(hostname)
  );
}

/** The reasons why `settings` must not be compiled into a release. */
export function findReleaseSettingErrors(
  settings: Record<string, string | undefined>,
): string[] {
  const errors = Object.keys(settings)
    .filter(name => !SETTING_NAMES.includes(name))
    .map(
      name =>
        `${name} is not a phone setting, and anyone could read it in the app.`,
    );
  if (!isPublicHttpsOrigin(settings.API_URL ?? '')) {
    errors.push(
      'API_URL must be a public HTTPS origin with no path or final slash, such as https://walk.example.org.',
    );
  }
  return errors;
}

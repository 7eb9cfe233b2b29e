import {LINK_PREFIX} from '../../src/constants/links';
import {parseXmlFile, readProjectFile} from './support/projectFiles';

// These tests read the project's files. Nothing is compiled.
const SOURCE_DIRECTORY = 'android/app/src/main';
const manifest = parseXmlFile(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);

function findElement(tagName, name, parent = manifest) {
  return [...parent.getElementsByTagName(tagName)].find(
    element => element.getAttribute('android:name') === name,
  );
}

const findPermission = name =>
  findElement('uses-permission', `android.permission.${name}`);
const findActionHandler = action =>
  findElement('action', action).parentNode.parentNode;

test.each([
  'health.READ_STEPS',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'ACTIVITY_RECOGNITION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
])('declares %s, which an adapter needs', name => {
  expect(findPermission(name)).toBeDefined();
});

test('requests neither background location nor exact alarms', () => {
  expect(findPermission('ACCESS_BACKGROUND_LOCATION')).toBeUndefined();
  expect(
    findPermission('SCHEDULE_EXACT_ALARM').getAttribute('tools:node'),
  ).toBe('remove');
});

test("exports Health Connect's rationale activity and its Android 14 alias", () => {
  const activity = findActionHandler(
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  );
  const alias = findActionHandler(
    'android.intent.action.VIEW_PERMISSION_USAGE',
  );

  expect(activity.getAttribute('android:exported')).toBe('true');
  expect(alias.getAttribute('android:exported')).toBe('true');
  expect(alias.getAttribute('android:targetActivity')).toBe(
    activity.getAttribute('android:name'),
  );
  expect(alias.getAttribute('android:permission')).toBe(
    'android.permission.START_VIEW_PERMISSION_USAGE',
  );
  expect(
    findElement(
      'category',
      'android.intent.category.HEALTH_PERMISSIONS',
      alias,
    ),
  ).toBeDefined();
});

test("MainActivity registers Health Connect's permission delegate", () => {
  expect(
    readProjectFile(
      `${SOURCE_DIRECTORY}/java/jp/michikusa/walk/MainActivity.kt`,
    ),
  ).toContain('HealthConnectPermissionDelegate.setPermissionDelegate(this)');
});

test("replaces notifee's short service with a location service", () => {
  const service = findElement('service', 'app.notifee.core.ForegroundService');
  expect(service.getAttribute('android:foregroundServiceType')).toBe(
    'location',
  );
  expect(service.getAttribute('tools:replace')).toBe(
    'android:foregroundServiceType',
  );
});

test("opens links with the app's scheme", () => {
  const [data] = findElement('activity', '.MainActivity').getElementsByTagName(
    'data',
  );
  expect(`${data.getAttribute('android:scheme')}://`).toBe(LINK_PREFIX);
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes the token and the database from %s',
  section => {
    const application = findElement('application', '.MainApplication');
    const rulesResource = application
      .getAttribute('android:dataExtractionRules')
      .slice(1);
    const [rules] = parseXmlFile(
      `${SOURCE_DIRECTORY}/res/${rulesResource}.xml`,
    ).getElementsByTagName(section);
    const excludedDomains = [...rules.getElementsByTagName('exclude')].map(
      rule => rule.getAttribute('domain'),
    );

    expect(application.getAttribute('android:allowBackup')).toBe('false');
    expect(excludedDomains).toEqual(
      expect.arrayContaining(['sharedpref', 'file']),
    );
  },
);

test('never refers to the debug signing configuration', () => {
  expect(readProjectFile('android/app/build.gradle')).not.toContain(
    'signingConfigs.debug',
  );
});

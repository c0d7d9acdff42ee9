// Prints what a prebuilt project declares, in the format of native-expectations.json.
// Usage: node describe-native-projects.js PROJECT_DIRECTORY
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const plist = require('@expo/plist').default;
const { AndroidConfig, IOSConfig } = require('expo/config-plugins');

const COMPONENT_TAGS = ['activity', 'service', 'receiver', 'provider'];
const WIDGET_DIRECTORY = 'ios/ExpoWidgetsTarget';

const projectDirectory = process.argv[2];

function readProjectFile(...segments) {
  return fs.readFileSync(path.join(projectDirectory, ...segments), 'utf8');
}

function runAutolinking(command, platform) {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: projectDirectory, encoding: 'utf8' }));
}

function isLocalModule({ packageName }) {
  return fs.existsSync(path.join(projectDirectory, 'modules', packageName));
}

function sortUnique(values) {
  return [...new Set(values)].sort();
}

function toSortedObject(entries) {
  return Object.fromEntries(entries.sort(([a], [b]) => a.localeCompare(b)));
}

/** The products that `target` copies into its own bundle. */
function listEmbeddedProducts(objects, target) {
  const files = target.buildPhases.flatMap(({ value }) => objects.PBXCopyFilesBuildPhase?.[value]?.files ?? []);
  return sortUnique(files.map(({ comment }) => comment));
}

/** The source directories of the target, and the files that it takes from another target's directory. */
function listSynchronizedSources(objects, targetId, target) {
  const ownGroupIds = (target.fileSystemSynchronizedGroups ?? []).map(({ value }) => value);
  const sources = Object.entries(objects.PBXFileSystemSynchronizedRootGroup ?? {}).flatMap(([groupId, group]) => {
    if (ownGroupIds.includes(groupId)) return [group.path];
    return (group.exceptions ?? [])
      .map(({ value }) => objects.PBXFileSystemSynchronizedBuildFileExceptionSet[value])
      .filter((exceptionSet) => exceptionSet.target === targetId)
      .flatMap(({ membershipExceptions }) => membershipExceptions.map((file) => `${group.path}/${file}`));
  });
  return sortUnique(sources);
}

/** Maps each Xcode target's name to its bundle id, the entitlements that it is signed with, and its contents. */
function describeTargets() {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const { objects } = project.hash.project;
  const { unquote, getBuildConfigurationForListIdAndName } = IOSConfig.XcodeUtils;
  const entries = IOSConfig.Target.getNativeTargets(project).map(([targetId, target]) => {
    const [, { buildSettings }] = getBuildConfigurationForListIdAndName(project, {
      configurationListId: target.buildConfigurationList,
      buildConfiguration: 'Release',
    });
    const entitlementsPath = buildSettings.CODE_SIGN_ENTITLEMENTS;
    const description = {
      bundleId: unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER),
      entitlements: entitlementsPath ? plist.parse(readProjectFile('ios', unquote(entitlementsPath))) : {},
      embeds: listEmbeddedProducts(objects, target),
      sources: listSynchronizedSources(objects, targetId, target),
    };
    return [unquote(target.name), description];
  });
  // The order of the targets in the project file varies between runs of prebuild.
  return toSortedObject(entries);
}

/** Maps each generated widget's name to its families. */
function describeWidgets() {
  const widgetSource = /struct (\w+): Widget \{.*\.supportedFamilies\(\[(.*?)\]\)/s;
  const matches = fs
    .readdirSync(path.join(projectDirectory, WIDGET_DIRECTORY))
    .map((fileName) => widgetSource.exec(readProjectFile(WIDGET_DIRECTORY, fileName)))
    .filter(Boolean);
  return Object.fromEntries(matches.map(([, name, families]) => [name, families.split(', ')]));
}

function describeIosProject() {
  const info = plist.parse(readProjectFile('ios/Ovenbell/Info.plist'));
  const scenes = info.UIApplicationSceneManifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication ?? [];
  const localModules = runAutolinking('resolve', 'apple').modules.filter(isLocalModule);
  return {
    permissions: sortUnique(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))),
    backgroundModes: sortUnique(info.UIBackgroundModes ?? []),
    supportedFeatures: sortUnique(Object.keys(info).filter((key) => /Support/.test(key) && info[key] === true)),
    urlSchemes: sortUnique(info.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)),
    sceneDelegates: scenes.map((scene) => scene.UISceneDelegateClassName),
    widgetAppGroup: info.ExpoWidgetsAppGroupIdentifier,
    widgets: describeWidgets(),
    targets: describeTargets(),
    appDelegateSubscribers: sortUnique(localModules.flatMap(({ appDelegateSubscribers }) => appDelegateSubscribers)),
    localModules: sortUnique(localModules.flatMap(({ modules }) => modules.map((entry) => entry.class))),
  };
}

function readManifests(sourceDirectories) {
  const manifestPaths = sourceDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(
    manifestPaths.map(async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest)
  );
}

/** Follows Gradle's manifest merger: the union of all requests, minus those marked `tools:node="remove"`. */
function mergePermissions(manifests) {
  const requests = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map((element) => element.$);
  const removedNames = requests.filter((item) => item['tools:node'] === 'remove').map((item) => item['android:name']);
  return sortUnique(requests.map((item) => item['android:name']).filter((name) => !removedNames.includes(name)));
}

function listComponents(manifests) {
  const applications = manifests.flatMap((manifest) => manifest.application ?? []);
  const descriptions = COMPONENT_TAGS.flatMap((tag) =>
    applications
      .flatMap((application) => application[tag] ?? [])
      .map(({ $ }) => `${tag} ${$['android:name']}${$['android:exported'] === 'true' ? ' (exported)' : ''}`)
  );
  return sortUnique(descriptions);
}

/** Maps each receiver that has an intent filter to the actions that it receives. */
function describeReceivers(manifests) {
  const applications = manifests.flatMap((manifest) => manifest.application ?? []);
  const entries = applications
    .flatMap((application) => application.receiver ?? [])
    .filter((receiver) => receiver['intent-filter'])
    .map((receiver) => {
      const actions = receiver['intent-filter'].flatMap((filter) => filter.action);
      return [receiver.$['android:name'], sortUnique(actions.map(({ $ }) => $['android:name']))];
    });
  return toSortedObject(entries);
}

async function describeAndroidProject() {
  const expoModules = runAutolinking('resolve', 'android').modules;
  const localProjects = expoModules.filter(isLocalModule).flatMap(({ projects }) => projects);
  const reactNativeLibraries = Object.values(runAutolinking('react-native-config', 'android').dependencies);
  const ownManifests = await readManifests([
    path.join(projectDirectory, 'android/app'),
    ...localProjects.map(({ sourceDir }) => sourceDir),
  ]);
  const libraryManifests = await readManifests([
    ...expoModules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...reactNativeLibraries.flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ]);
  const properties = AndroidConfig.Properties.parsePropertiesFile(readProjectFile('android/gradle.properties'));
  return {
    permissions: mergePermissions([...ownManifests, ...libraryManifests]),
    components: listComponents(ownManifests),
    receiverActions: describeReceivers(ownManifests),
    databaseSizeMb: Number(properties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')?.value),
    localModules: sortUnique(localProjects.flatMap(({ modules }) => modules.map(({ classifier }) => classifier))),
  };
}

describeAndroidProject().then((android) =>
  console.log(JSON.stringify({ ios: describeIosProject(), android }, null, 2))
);

// The native projects cannot be compiled without the phone SDKs, so these checks read their source.
import { readdirSync, readFileSync } from 'node:fs';
import { assertEmpty } from './assertEmpty.js';

const readText = filePath => readFileSync(filePath, 'utf8');

/** Each rule's `pattern` must match the file, or must not if it `isForbidden`. */
const SOURCE_RULES = [
  {
    filePath: 'ios/Goldcrest/AppDelegate.swift',
    pattern: /RCTDevMenuConfiguration\.default\(\)(?!\s*\?\?)/,
    isForbidden: true,
    fault: 'RCTDevMenuConfiguration.default() is nil in Release and crashes',
  },
  {
    filePath: 'android/app/src/main/AndroidManifest.xml',
    pattern:
      /<uses-permission(?![^>]*tools:(node="remove"|remove="android:maxSdkVersion"))/,
    isForbidden: true,
    fault: 'a permission can inherit maxSdkVersion from a Maven dependency',
  },
  {
    filePath: 'android/app/src/main/AndroidManifest.xml',
    pattern: /<queries>[^]*android\.settings\.DATE_SETTINGS[^]*<\/queries>/,
    fault: 'Linking.sendIntent cannot resolve the date settings on Android 11',
  },
  {
    filePath: 'ios/Podfile',
    pattern: /pods_project\.targets[^]*IPHONEOS_DEPLOYMENT_TARGET/,
    fault: 'Xcode 27 refuses the deployment targets of resource bundles',
  },
  {
    filePath: 'ios/Podfile',
    pattern: /pod 'TSBackgroundFetch', '~> 4\.1\.1'/,
    fault: 'an older TSBackgroundFetch may not register the background task',
  },
  {
    filePath: 'ios/Goldcrest/Info.plist',
    pattern: /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/,
    fault: 'iOS 27 ignores an application-wide status bar style',
  },
  {
    filePath: 'node_modules/react-native-html-to-pdf/ios/HtmlToPdf.mm',
    pattern: /^\s*_webView\.configuration/m,
    isForbidden: true,
    fault: 'WKWebView is accessed outside the main queue',
  },
  {
    filePath: 'src/components/dialogs/DialogModal.js',
    pattern: /coverScreen=\{false\}/,
    fault: 'a native modal that UIKit refuses blocks the dialog queue',
  },
];

/** Throws if the source has a fault that only a device build would otherwise show. */
export function checkNativeSources() {
  assertEmpty(
    SOURCE_RULES.filter(
      ({ filePath, pattern, isForbidden = false }) =>
        pattern.test(readText(filePath)) === isForbidden,
    ).map(({ filePath, fault }) => `${filePath}: ${fault}`),
    'Faults in the native projects',
  );
}

/** Throws unless the Xcode target compiles each of the app's source files. */
export function checkXcodeSources() {
  const project = readText('ios/Goldcrest.xcodeproj/project.pbxproj');
  assertEmpty(
    readdirSync('ios/Goldcrest')
      .filter(fileName => /\.(swift|m)$/.test(fileName))
      .filter(fileName => !project.includes(`/* ${fileName} in Sources */,`)),
    'Files missing from the Xcode target',
  );
}

// A build without Firebase's files leaves its native modules out, since their build scripts would fail.
const hasFirebase = process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICES_PLIST;
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};

import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PROPERTY = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

type Application = AndroidConfig.Manifest.ManifestApplication & {
  property?: AndroidConfig.Manifest.ManifestMetaData[];
};

/**
 * Android 16 ignores an orientation lock on a large screen, unless the app has this property.
 * Without the lock, steering by tilt would turn a tablet's screen, and that switches tilt off.
 */
const withTabletOrientationLock: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    const others = application.property?.filter(({ $ }) => $['android:name'] !== PROPERTY) ?? [];
    application.property = [
      ...others,
      { $: { 'android:name': PROPERTY, 'android:value': 'true' } },
    ];
    return mod;
  });

export default withTabletOrientationLock;

import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** A release build runs Android's lint, which can need more than the template's 512 MB of Metaspace. */
const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4g -XX:MaxMetaspaceSize=1g',
    );
    return mod;
  });

export default withGradleMemory;

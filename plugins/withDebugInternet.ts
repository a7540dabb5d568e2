import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { join } from 'node:path';

const { Manifest, Permissions } = AndroidConfig;

/** Gives INTERNET, which app.json blocks, back to the builds that load their code from Metro. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const path = join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          variant,
          'AndroidManifest.xml',
        );
        const manifest = await Manifest.readAndroidManifestAsync(path);
        Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await Manifest.writeAndroidManifestAsync(path, manifest);
      }
      return mod;
    },
  ]);

export default withDebugInternet;

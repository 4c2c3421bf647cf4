import { listFiles, readText } from '../support/sourceFiles';
import { createTemporaryDirectory, runExpo } from './commands';

const outputDirectory = createTemporaryDirectory();

function exportBundle(backendUrl: string) {
  runExpo(
    [
      'export',
      '--platform=android',
      `--output-dir=${outputDirectory}`,
      '--source-maps',
    ],
    {
      environment: { EXPO_PUBLIC_BACKEND_URL: backendUrl },
    },
  );
}

test.each(['', 'http://backend.example.net'])(
  'a release bundle is refused with the backend URL "%s"',
  backendUrl => {
    expect(() => exportBundle(backendUrl)).toThrow(
      'EXPO_PUBLIC_BACKEND_URL must be an https:// URL',
    );
  },
);

describe('the production bundle', () => {
  let sourcePaths: string[];

  beforeAll(() => {
    exportBundle('https://backend.example.net');
    const [sourceMapPath] = listFiles(outputDirectory, '.hbc.map');
    sourcePaths = JSON.parse(readText(sourceMapPath)).sources;
  });

  test('contains the device services', () => {
    expect(sourcePaths).toContain('/src/services/device/deviceServices.ts');
  });

  test('contains nothing from dev/, the tests or the backend', () => {
    expect(
      sourcePaths.filter(source =>
        /^\/(dev|__tests__|e2e|bench|server)\//.test(source),
      ),
    ).toEqual([]);
  });

  test('contains nothing from react-native-web', () => {
    expect(
      sourcePaths.filter(source => source.includes('/react-native-web/')),
    ).toEqual([]);
  });
});

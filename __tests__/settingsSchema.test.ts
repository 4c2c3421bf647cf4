import { DEFAULT_SETTINGS, settingsSchema } from '../src/types/settings';

test('an absent setting takes its default, and a stored one keeps its value', () => {
  expect(settingsSchema.parse({ vpn: { lanBypass: true } })).toEqual({
    ...DEFAULT_SETTINGS,
    vpn: { ...DEFAULT_SETTINGS.vpn, autoReconnect: true, lanBypass: true },
  });
});

test('a setting of the wrong type is an error, not its default', () => {
  const result = settingsSchema.safeParse({ vpn: { splitMode: 'all' } });

  expect(result.success).toBe(false);
});

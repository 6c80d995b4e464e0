import { AccessibilityInfo } from 'react-native';
import { screenReader } from '../../src/services/screenReader';

test('reports a screen reader that is already on', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

  const isOn = await new Promise((resolve) => screenReader.subscribe(resolve));

  expect(isOn).toBe(true);
});

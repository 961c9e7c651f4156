import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { layoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test.each([true, false])(
  'sets allowRTL and forceRTL to %p together',
  isRightToLeft => {
    const allowRtlSpy = jest.spyOn(I18nManager, 'allowRTL');
    const forceRtlSpy = jest.spyOn(I18nManager, 'forceRTL');

    layoutDirection.setRightToLeft(isRightToLeft);

    expect(allowRtlSpy).toHaveBeenLastCalledWith(isRightToLeft);
    expect(forceRtlSpy).toHaveBeenLastCalledWith(isRightToLeft);
  },
);

test('restarts with the reload that works in a release build', async () => {
  await layoutDirection.restartApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

/* eslint-disable import/no-duplicates -- the linter resolves both twins to the web one */
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { shareText } from './shareText';
import { shareText as shareInBrowser } from './shareText.web';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const share = jest.spyOn(Share, 'share');
const copy = jest.mocked(setStringAsync);

beforeEach(() => copy.mockReset());

it('tells a dismissed sheet from a shared text', async () => {
  share.mockResolvedValueOnce({ action: Share.dismissedAction });
  expect(await shareText('48 Mbps')).toBe('dismissed');
  share.mockResolvedValueOnce({ action: Share.sharedAction });
  expect(await shareText('48 Mbps')).toBe('shared');
});

describe('in a browser', () => {
  it('copies where there is no share sheet, and fails if it cannot', async () => {
    share.mockRejectedValue(new Error('Share is not supported'));
    copy.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
    expect(await shareInBrowser('48 Mbps')).toBe('copied');
    expect(copy).toHaveBeenCalledWith('48 Mbps');
    await expect(shareInBrowser('48 Mbps')).rejects.toThrow('not supported');
  });

  it('leaves the clipboard alone when the user closes the sheet', async () => {
    share.mockRejectedValue(Object.assign(new Error('Share canceled'), { name: 'AbortError' }));
    expect(await shareInBrowser('48 Mbps')).toBe('dismissed');
    expect(copy).not.toHaveBeenCalled();
  });
});

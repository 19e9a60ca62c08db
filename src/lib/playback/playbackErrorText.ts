import { getErrorText, type ErrorText } from '../errors/errorText';
import type { SmbErrorCode } from '../errors/smbError';
import type { PlaybackErrorCode } from './recovery';

export function getPlaybackErrorText(code: PlaybackErrorCode): ErrorText {
  switch (code) {
    case 'unreachable':
      return { title: 'Server offline', hint: getErrorText(code).hint };
    case 'authFailed':
      return { title: 'Password needed', hint: 'The server no longer accepts the saved password.' };
    case 'emptyFile':
      return {
        title: 'This file is empty',
        hint: 'If it is still being copied to the server, try again when that has finished.',
      };
    case 'incomplete':
      return {
        title: 'This video stops early',
        hint: 'The rest of the file is missing or damaged. Copy it to the server again.',
      };
    case 'cannotDecode':
      return {
        title: 'Can’t play this video',
        hint: 'The file is damaged or in a format that can’t be decoded. Check that it plays on a computer.',
      };
    case 'timeout':
      return {
        title: 'The video isn’t responding',
        hint: 'No picture arrived in time. Move closer to your Wi-Fi, then try again.',
      };
    default:
      return getErrorText(code satisfies SmbErrorCode);
  }
}

import {colors} from '../../theme';
import {AppText} from '../content/AppText';
import {useAnnouncement} from '../content/useAnnouncement';

export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="caption" color={colors.danger}>
      {message}
    </AppText>
  ) : null;
}

import type { ReactElement } from 'react';
import { SwitchField, useBusyAction } from '../../../components';
import { useRecord } from '../../../hooks/useRecord';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../hooks/useTranslation';
import { setDeputyMark } from '../../../services/district/team';
import { CHECK_ICONS } from '../../statutoryChecks/checkIcons';

export function DeputySwitch({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'records']);
  const session = useSession();
  const user = useRecord('user', userId);
  const [changeMark, isBusy] = useBusyAction((isDeputy: boolean) =>
    setDeputyMark(session, userId, isDeputy),
  );
  return (
    <SwitchField
      icon={CHECK_ICONS.survey}
      label={t('records:fields.isDeputy')}
      detail={t('deputyDetail')}
      value={user?.isDeputy ?? false}
      isDisabled={isBusy || !user}
      onChange={changeMark}
    />
  );
}

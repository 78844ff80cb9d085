import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutAction } from '@/features/auth/components/SignOutAction';
import { useMember } from '@/features/auth/hooks/useMember';
import { Card } from '@/shared/components/Card';
import { LanguageToggle } from '@/shared/components/LanguageToggle';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Screen title={t('common.tabs.more')}>
      <Card isList>
        <ListRow
          icon="account-circle-outline"
          title={member.name}
          description={t(`common.roles.${member.role}`)}
          trailing={<SignOutAction />}
        />
        <ListRow icon="translate" title={t('common.language')} trailing={<LanguageToggle />} />
      </Card>
    </Screen>
  );
}

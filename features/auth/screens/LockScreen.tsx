import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { LanguageToggle } from '@/shared/components/LanguageToggle';
import { Screen } from '@/shared/components/Screen';
import { useServices } from '@/shared/context/useServices';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';

import { MemberChoice } from '../components/MemberChoice';
import { PinCheck } from '../components/PinCheck';
import { useEnrolledMembers } from '../hooks/useEnrolledMembers';
import { SignInScreen } from './SignInScreen';

/** Unlocks the device for any enrolled member. With nobody enrolled, it shows Sign-in. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const members = useEnrolledMembers();
  const [selectedUserId, setSelectedUserId] = useState(session.findLogin()?.userId);
  const [signInRequest, setSignInRequest] = useState<{ hint?: string }>();
  const member = members.find(({ userId }) => userId === selectedUserId) ?? members[0];

  if (!member || signInRequest) {
    return <SignInScreen hint={signInRequest?.hint} onBack={member && (() => setSignInRequest(undefined))} />;
  }
  const { userId } = member;
  return (
    <Screen title={t('common.appName')} background="surface" actions={<LanguageToggle />}>
      <View style={[layout.stack, layout.centered, styles.members]}>
        <Icon name="lock-outline" color="primary" size={sizes.largeIcon} />
        <AppText variant="title">{t('auth.lock.members')}</AppText>
        <MemberChoice
          label={t('auth.lock.members')}
          members={members}
          selectedUserId={userId}
          onSelect={setSelectedUserId}
        />
      </View>
      <PinCheck key={userId} userId={userId} onVerified={() => void session.setActiveUser(userId)} />
      <View style={layout.row}>
        <AppButton
          variant="text"
          label={t('auth.pin.forgot')}
          onPress={() => setSignInRequest({ hint: t('auth.pin.resetHint') })}
          style={layout.fill}
        />
        <AppButton
          variant="text"
          label={t('auth.lock.addMember')}
          onPress={() => setSignInRequest({})}
          style={layout.fill}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  members: { flexGrow: 1 },
});

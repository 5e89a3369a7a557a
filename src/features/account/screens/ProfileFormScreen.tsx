import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DISPLAY_NAME_LENGTH } from '../../../../common/api';
import { getFieldErrorMessage } from '../../../services/api/apiMessages';
import { Button } from '../../../shared/components/Button';
import { DiscardChangesSheet } from '../../../shared/components/DiscardChangesSheet';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Screen } from '../../../shared/components/Screen';
import { AccountGate } from '../../../shared/game/AccountGate';
import {
  useAccount,
  useProfile,
  useServerAccess,
} from '../../../shared/hooks/useSession';
import { useToast } from '../../../shared/hooks/useToast';
import type { ScreenProps } from '../../../shared/types/navigation';
import { TermsNotice } from '../../safety';
import { CityField } from '../components/CityField';
import { LeaderboardPreview } from '../components/LeaderboardPreview';
import { useProfileForm } from '../hooks/useProfileForm';

function ProfileForm({ navigation }: ScreenProps<'ProfileForm'>) {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const access = useServerAccess();
  const [initialProfile] = useState(useProfile());
  const { control, saveAction, isSaved, hasUnsavedChanges } =
    useProfileForm(initialProfile);
  const displayName = useWatch({ control, name: 'displayName' });
  const cityField = useController({ control, name: 'city' }).field;
  const mode = initialProfile ? 'edit' : 'create';

  // The screen closes after the render in which DiscardChangesSheet stops blocking that.
  useEffect(() => {
    if (isSaved) {
      showToast(t(`profileForm.${mode}.done`));
      navigation.goBack();
    }
  }, [isSaved, mode, navigation, showToast, t]);

  if (access !== 'ready' && access !== 'profileMissing') {
    return (
      <Screen title={t(`profileForm.${mode}.title`)}>
        <AccountGate
          icon="account"
          title={t('profile.gateTitle')}
          message={t('profile.gateMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`profileForm.${mode}.title`)}
      footer={
        <>
          <ErrorNotice message={saveAction.errorMessage} />
          <Button
            label={t(`profileForm.${mode}.submit`)}
            isLoading={saveAction.isPending}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('profileForm.name')}
        hint={t('profileForm.nameHint', DISPLAY_NAME_LENGTH)}
        icon="account-outline"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        getErrorMessage={getFieldErrorMessage}
      />
      <CityField
        label={t('profileForm.city')}
        hint={t(
          cityField.value
            ? 'profileForm.cityHint'
            : 'profileForm.emptyCityHint',
        )}
        value={cityField.value}
        onChange={cityField.onChange}
        onClear={() => cityField.onChange(null)}
      />
      {mode === 'create' && <TermsNotice />}
      {/* Below the fields, so that the keyboard does not cover them on a small phone. */}
      <LeaderboardPreview
        displayName={displayName.trim()}
        city={cityField.value}
      />
      <DiscardChangesSheet hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

/** The form restarts if another account signs in while it is open. */
export function ProfileFormScreen(props: ScreenProps<'ProfileForm'>) {
  return <ProfileForm key={useAccount()?.id} {...props} />;
}

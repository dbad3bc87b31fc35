import { LIMITS, type Profile } from '@hemline/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button, Field, Header, ListRow, Notice, Screen, Stack, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useProfile, useUpdateProfile } from '@/queries/profile';
import { useCitySearch } from '@/queries/weather';
import { space, useColours } from '@/theme';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';

const TYPING_PAUSE_MS = 200;

export function CityScreen({ navigation }: ScreenProps<'City'>) {
  const { t } = useTranslation(['planner', 'common']);
  const { muted } = useColours();
  const current = useProfile().data?.city;
  const saving = useUpdateProfile();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const search = useCitySearch(query);
  const matches = query ? search.data : undefined;

  const choose = (city: Profile['city']) =>
    saving.mutate({ city }, { onSuccess: () => navigation.goBack() });
  const busy = search.isFetching || saving.isPending;

  return (
    <Screen
      testID="city-screen"
      header={<Header title={t('city.title')} onBack={() => navigation.goBack()} />}
    >
      <Stack gap="md">
        <Field
          label={t('city.field')}
          placeholder={t('city.placeholder')}
          hint={t('city.hint')}
          testID="city-field"
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          returnKeyType="search"
          maxLength={LIMITS.nameCharacters}
          value={text}
          onChangeText={setText}
          trailing={
            busy && (
              <ActivityIndicator
                aria-label={t('common:loading')}
                color={muted}
                style={{ marginRight: space.lg }}
              />
            )
          }
        />
        <ConnectionNotice message={t('city.needsConnection')} />
        <FailureNotice error={saving.error} testID="city-save-error" />
        <FailureNotice
          error={search.error}
          testID="city-error"
          action={{ label: t('common:retry'), onPress: () => void search.refetch() }}
        />
        {matches?.length === 0 && (
          <Notice
            icon={SearchX}
            title={t('city.noMatch')}
            message={t('city.noMatchBody')}
            testID="city-no-match"
          />
        )}
        <Stack>
          {matches?.map(({ name, region, country, lat, lon }, index) => (
            <ListRow
              key={index}
              icon={MapPin}
              label={name}
              description={[region, country].filter(Boolean).join(', ')}
              testID="city-match"
              onPress={() => choose({ name, lat, lon })}
            />
          ))}
        </Stack>
        {matches && (
          <Text preset="caption" colour="muted" centred>
            {t('city.credit')}
          </Text>
        )}
        {current && !query && (
          <Button
            kind="quiet"
            destructive
            label={t('city.remove', { name: current.name })}
            testID="city-remove"
            onPress={() => choose(null)}
          />
        )}
      </Stack>
    </Screen>
  );
}

import { useState } from 'react';
import { version } from '../../../package.json';
import { useNavigator } from '../../study/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Link } from '../../ui/Link';
import { Screen } from '../../ui/Screen';
import { Columns, Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { CREDITS, type Credit } from './credits';

const PRIVACY = {
  'It collects nothing':
    'There are no analytics, crash reports or advertisements, and the app has no server of its own.',
  'What stays on this device':
    'Your token, in the keychain or the browser’s storage. A copy of the course and your progress, unsent work, your answer history, recordings and settings. An iPhone’s or iPad’s own backups include your progress and history. Signing out deletes all but the settings.',
  'Whom it contacts':
    'Only WaniKani. Your token, results, synonyms and notes go to api.wanikani.com. Recordings and images come from files.wanikani.com or cdn.wanikani.com, which never get the token.',
};

export function AboutScreen() {
  const { goBack } = useNavigator();
  return (
    <Screen title="About" onBack={goBack} width={useLayout().wide ? 'wide' : 'readable'}>
      <Columns
        left={
          <>
            <Card title="Kanji Vocabulary Study" subtitle={`Version ${version}`} gap="sm">
              <Text tone="muted">
                An unofficial client, and not for profit. WaniKani neither makes nor endorses it,
                and the course’s mnemonics, sentences and recordings remain WaniKani’s.
              </Text>
            </Card>
            <Card title="Privacy">
              {Object.entries(PRIVACY).map(([heading, statement]) => (
                <Stack key={heading} gap="none">
                  <Text variant="label" heading={3}>
                    {heading}
                  </Text>
                  <Text tone="muted">{statement}</Text>
                </Stack>
              ))}
            </Card>
          </>
        }
        right={
          <Card title="Credits" gap="sm">
            {CREDITS.map(credit => (
              <CreditEntry key={credit.name} {...credit} />
            ))}
          </Card>
        }
      />
    </Screen>
  );
}

function CreditEntry({ name, url, use, licence }: Credit) {
  const [open, setOpen] = useState(false);
  return (
    <Stack gap="none">
      <Row wrap justify="space-between" gap="none">
        <Link label={name} url={url} />
        {'url' in licence ? (
          <Link label={licence.name} url={licence.url} />
        ) : (
          <Button
            label={licence.name}
            variant="quiet"
            tone="ink"
            icon={open ? 'collapse' : 'expand'}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        )}
      </Row>
      <Text variant="caption" tone="muted">
        {open && 'text' in licence ? `${use}\n\n${unwrap(licence.text)}` : use}
      </Text>
    </Stack>
  );
}

/** Joins the lines of each paragraph, so that it fits any width. */
const unwrap = (text: string) => text.replace(/(.)\n(?=.)/g, '$1 ');

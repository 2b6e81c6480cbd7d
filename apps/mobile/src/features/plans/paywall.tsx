import type { Session } from '@switchback/api';
import { type Feature, FEATURES, TIER_NAMES, tierAllows, TIERS } from '@switchback/core';
import type { ReactNode } from 'react';
import { useMeta } from '@/features/server';
import { beginSession, DemoAccounts } from '@/features/session';
import { Banner, Column, Dialog, Icon, Row, SPACE, Text, useColours } from '@/ui';
import { usePaywall, withFeature } from './gate';

const close = (): void => usePaywall.setState({ wanted: null });

/** The paid features that the app has. */
const OFFERED: Feature[] = ['wrongTurnAlerts', 'topoMap', 'nearMe'];

export function Paywall(): ReactNode {
  const { wanted } = usePaywall();
  const { line } = useColours();
  const demo = useMeta().data?.demo;
  if (!wanted) return null;
  const { name, tier, benefit } = FEATURES[wanted.feature];
  const carryOn = async (session: Session): Promise<void> => {
    await beginSession(session);
    close();
    withFeature(wanted.feature, wanted.then);
  };
  return (
    <Dialog title={`${name}: part of ${TIER_NAMES[tier]}`} onClose={close}>
      <Text>{benefit}</Text>
      <Column>
        <Text kind="label" colour="inkMuted" style={{ paddingBottom: SPACE.s }}>
          Also in {TIER_NAMES[tier]}
        </Text>
        {OFFERED.filter((feature) => feature !== wanted.feature && tierAllows(tier, feature)).map(
          (feature) => (
            <Row
              key={feature}
              gap="m"
              style={{ paddingVertical: SPACE.m, borderTopWidth: 1, borderColor: line }}
            >
              <Icon name="check" colour="brand" />
              <Column grow>
                <Text kind="strong">{FEATURES[feature].name}</Text>
                <Text colour="inkMuted">{FEATURES[feature].benefit}</Text>
              </Column>
            </Row>
          ),
        )}
      </Column>
      {demo ? (
        <DemoAccounts only={TIERS.filter((plan) => tierAllows(plan, wanted.feature))} onSession={carryOn} />
      ) : (
        <Banner
          calm
          icon="info"
          text={`Plans are given by whoever runs this server. Ask them for ${TIER_NAMES[tier]}.`}
        />
      )}
    </Dialog>
  );
}

import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ScalePressable } from '../../../components/ScalePressable';
import { useServices } from '../../../contexts/ServicesContext';
import { useCopyGesture } from '../../../hooks/useCopyGesture';
import { getCountryName } from '../../../lib/diagnostics/countryName';
import { MISSING_VALUE } from '../../../lib/format/formatter';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme/tokens';
import type { IpInfo } from '../../../types/backend';
import { FieldGroup } from '../common/FieldGroup';
import {
  type Field,
  joinParts,
  type Presenter,
  type ResultViewProps,
  type TextContext,
  useTextContext,
} from '../common/presenter';

function listFields(
  { isp, asn, city, country }: IpInfo,
  { t, language }: TextContext,
): Field[] {
  return [
    { label: t('ipInfo.provider'), value: isp ?? MISSING_VALUE },
    {
      label: t('ipInfo.asn'),
      value: asn === null ? MISSING_VALUE : `AS${asn}`,
    },
    { label: t('ipInfo.city'), value: city ?? MISSING_VALUE },
    {
      label: t('ipInfo.country'),
      value:
        country === null ? MISSING_VALUE : getCountryName(country, language),
    },
  ];
}

function IpInfoResult({ payload }: ResultViewProps<IpInfo>): ReactNode {
  const text = useTextContext();
  const { t } = text;
  const { system } = useServices();
  const { ip, attribution } = payload;
  const copyGesture = useCopyGesture(ip);
  return (
    <>
      <Pressable {...copyGesture}>
        <Card style={styles.addressCard}>
          <AppText variant="label" color="textSecondary" isCentered>
            {t('diagnose.publicIp')}
          </AppText>
          <AppText variant="heading" isCentered isLeftToRight>
            {ip}
          </AppText>
        </Card>
      </Pressable>
      <FieldGroup
        fields={listFields(payload, text)}
        note={t('ipInfo.approximate')}
      />
      {attribution && (
        <ScalePressable
          role="link"
          onPress={() => system.openUrl(attribution.url)}
          style={styles.link}
        >
          <AppText variant="note" color="primary" style={styles.linkText}>
            {attribution.text}
          </AppText>
        </ScalePressable>
      )}
    </>
  );
}

export const ipInfoPresenter: Presenter<IpInfo> = {
  ResultView: IpInfoResult,
  formatSummary: ({ ip, isp }) => joinParts(ip, isp),
  listReportLines: (payload, text) => [
    payload.ip,
    ...listFields(payload, text),
    text.t('ipInfo.approximate'),
    payload.attribution?.text,
  ],
};

const styles = StyleSheet.create({
  addressCard: { gap: SPACING.xs, paddingVertical: SPACING.xl },
  link: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -SPACING.md,
    paddingHorizontal: 18,
  },
  linkText: { textDecorationLine: 'underline' },
});

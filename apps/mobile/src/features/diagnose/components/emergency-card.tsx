import { sayEmergency, type Emergency } from "@ledger/shared";
import { Button, Column, Icon, Line, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { radius, space, themedStyles } from "@/theme";

export function EmergencyCard({ emergencies, onDismiss }: { emergencies: Emergency[]; onDismiss?(): void }) {
  const t = useWords();
  const styles = useStyles();
  const texts = emergencies.map((emergency) => sayEmergency(emergency, t));
  if (!texts[0]) return null;
  return (
    <Column role="alert" style={styles.card}>
      {texts.map(({ title, action }) => (
        <Column key={title} gap="xs">
          <Line top>
            <Icon name="warning" size={26} ink="danger" />
            <Text variant="heading" ink="danger">
              {title}
            </Text>
          </Line>
          <Text variant="subheading">{action}</Text>
        </Column>
      ))}
      <Line top>
        <Icon name="radio-outline" ink="danger" />
        <Text variant="strong" ink="danger">
          {texts[0].call}
        </Text>
      </Line>
      {onDismiss && <Button look="secondary" label={t("diagnose.notEmergency")} onPress={onDismiss} />}
    </Column>
  );
}

const useStyles = themedStyles(({ tones, borderWidth }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.panel,
    borderWidth: borderWidth + 1,
    borderColor: tones.danger.text,
    backgroundColor: tones.danger.fill,
  },
}));

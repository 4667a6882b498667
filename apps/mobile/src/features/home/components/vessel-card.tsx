import { View } from "react-native";
import { Column, Icon, IconButton, Line, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { useMay, useVessel } from "@/services/api/vessels";
import { radius, space, themedStyles } from "@/theme";

export function VesselCard() {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const styles = useStyles();
  const { id, name, type, lengthM, buildYear, homePort } = useVessel();
  const mayEdit = useMay("administer");
  const particulars = [type, lengthM && `${formats.number(lengthM)} m`, buildYear].filter(Boolean).join(" · ");
  return (
    <Line top style={styles.card}>
      <Column grow gap="xs" style={styles.words}>
        <Text variant="title" ink="onPrimary" role="heading">
          {name}
        </Text>
        <View style={styles.stripe} />
        {particulars ? <Text ink="onPrimary">{particulars}</Text> : null}
        {homePort ? (
          <Line gap="xs">
            <Icon name="location-outline" size={16} ink="onPrimary" />
            <Text variant="small" ink="onPrimary">
              {homePort}
            </Text>
          </Line>
        ) : null}
      </Column>
      {mayEdit && (
        <IconButton
          icon="create-outline"
          ink="onPrimary"
          label={t("home.editVessel")}
          onPress={() => go.navigate("EditVessel", { vesselId: id })}
        />
      )}
    </Line>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.primary, borderRadius: radius.panel, padding: space.sm },
  words: { padding: space.md },
  stripe: { width: 40, height: 3, marginBottom: space.xs, borderRadius: radius.round, backgroundColor: colors.accent },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { type ExportDay, type ExportRow, isEmphasized, ROW_EM } from '@/lib/export';

import { PageText } from './page-text';

function PageRow({ row, fontSize }: { row: ExportRow; fontSize: number }): ReactElement {
  const { colors } = useTheme();
  const lineHeight = ROW_EM.lineHeight * fontSize;
  const checkboxSize = ROW_EM.checkboxSize * fontSize;
  const regularSize = { fontSize, lineHeight };
  const smallSize = { fontSize: ROW_EM.smallFontSize * fontSize, lineHeight };
  return (
    <View
      style={[
        styles.row,
        { gap: ROW_EM.gap * fontSize, padding: ROW_EM.padding * fontSize, borderColor: colors.dashedLine },
        isEmphasized(row) && { backgroundColor: colors.tile },
      ]}
    >
      <View
        style={[
          styles.centered,
          { width: checkboxSize, height: checkboxSize, marginTop: (lineHeight - checkboxSize) / 2 },
          row.kind === 'step' && [styles.checkbox, { borderColor: colors.outline }],
        ]}
      >
        {row.isDone && <Icon name="check" size={checkboxSize} />}
      </View>
      <PageText {...regularSize} weight="bold" align="right" style={{ minWidth: ROW_EM.timeWidth * fontSize }}>
        {row.time}
      </PageText>
      <PageText {...regularSize} weight={isEmphasized(row) ? 'bold' : 'medium'} style={styles.title}>
        {row.title}
        {row.detail ? <PageText {...smallSize} color="textSecondary">{` ${row.detail}`}</PageText> : null}
        {row.helperName ? <PageText {...smallSize} weight="bold">{` ·\u00A0${row.helperName}`}</PageText> : null}
        {row.target ? <PageText {...smallSize} weight="bold">{`\n${row.target}`}</PageText> : null}
      </PageText>
      {row.dialSetting ? (
        <View
          style={[
            styles.centered,
            styles.dial,
            { minWidth: ROW_EM.dialWidth * fontSize, backgroundColor: colors.heat, borderColor: colors.heatBorder },
          ]}
        >
          <PageText {...smallSize} lineHeight={lineHeight - 2} weight="bold" color="onPrimary">
            {row.dialSetting}
          </PageText>
        </View>
      ) : null}
    </View>
  );
}

export function PageDay({ day, fontSize }: { day: ExportDay; fontSize: number }): ReactElement {
  const { colors } = useTheme();
  const lineHeight = ROW_EM.headingFontSize * ROW_EM.lineHeight * fontSize;
  return (
    <View>
      <View
        style={[
          styles.heading,
          { height: ROW_EM.headingHeight * fontSize, padding: ROW_EM.padding * fontSize, borderColor: colors.outline },
        ]}
      >
        <PageText fontSize={ROW_EM.headingFontSize * fontSize} lineHeight={lineHeight} weight="black">
          {day.date}
        </PageText>
        <PageText fontSize={ROW_EM.smallFontSize * fontSize} lineHeight={lineHeight} color="textSecondary">
          {day.caption}
        </PageText>
      </View>
      {day.rows.map((row) => (
        <PageRow key={row.id} row={row} fontSize={fontSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', borderBottomWidth: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-start', borderBottomWidth: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  checkbox: { borderWidth: 1, borderRadius: 2 },
  title: { flex: 1 },
  dial: { borderWidth: 1, borderRadius: RADIUS.pill },
});

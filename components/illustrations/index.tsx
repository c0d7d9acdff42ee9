import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { getPalette } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';
import type { Season, TemplateId } from '@/lib/model';

import { Canvas, SceneShapes } from './drawing';
import { COVER_SCENES, SEASON_SCENES, STATE_SCENES } from './scenes';

export type IllustrationName = keyof typeof STATE_SCENES;

/** The picture of an empty, finished or failed state. */
export function Illustration({ name, width = 240 }: { name: IllustrationName; width?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas width={width} height={(width * 180) / 240} viewBox="0 0 240 180">
      <Circle cx={120} cy={92} r={86} fill={colors.hero} stroke="none" />
      <SceneShapes scene={STATE_SCENES[name]} />
    </Canvas>
  );
}

/** The seasonal picture for a `hero` background. `season` defaults to the theme's. */
export function SeasonIllustration({ season, width = 110 }: { season?: Season; width?: number }): ReactElement {
  const theme = useTheme();
  return (
    <Canvas width={width} height={(width * 110) / 120} viewBox="0 0 120 110">
      <SceneShapes scene={SEASON_SCENES[season ?? theme.season]} />
    </Canvas>
  );
}

const COVER_SEASONS: Record<TemplateId, Season> = {
  thanksgiving: 'harvest',
  christmas: 'winter',
  easter: 'spring',
  'sunday-roast': 'harvest',
};

const TABLETOP_HEIGHT = 14;

/** A laid table on the colors of the template's own season. It fills the width of its parent. */
export function TemplateCover({ templateId, height = 140 }: { templateId: TemplateId; height?: number }): ReactElement {
  const palette = getPalette(useTheme().scheme, COVER_SEASONS[templateId]);
  const backgroundColor = templateId === 'sunday-roast' ? palette.tile : palette.hero;
  return (
    <View style={{ backgroundColor }}>
      <View style={[styles.tabletop, { backgroundColor: palette.heroPattern }]} />
      <Canvas width="100%" height={height - TABLETOP_HEIGHT / 2} viewBox="0 0 320 118">
        <SceneShapes scene={COVER_SCENES[templateId]} />
      </Canvas>
      <View style={styles.tableEdge} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabletop: { position: 'absolute', left: 0, right: 0, bottom: 0, height: TABLETOP_HEIGHT * 2 },
  tableEdge: { height: TABLETOP_HEIGHT / 2 },
});

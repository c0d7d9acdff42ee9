import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ART_COLORS } from '@/constants/illustration-colors';
import { useTheme } from '@/hooks/use-theme';

type CanvasProps = { width: DimensionValue; height: number; viewBox: string; children: ReactNode };

/** Sets the outline that every shape inherits. Screen readers skip the drawing. */
export function Canvas({ width, height, viewBox, children }: CanvasProps): ReactElement {
  const { scheme, colors } = useTheme();
  const outlineColor = scheme === 'dark' ? colors.canvas : ART_COLORS.ink;
  return (
    <View aria-hidden style={{ width, height, maxWidth: '100%' }}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMax meet">
        <G fill="none" stroke={outlineColor} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** SVG path data and its fill. A shape without a fill is a line. */
export type Shape = readonly [path: string, fill?: keyof typeof ART_COLORS];

/** Shapes in paint order. The origin is the bottom center of the object. */
export type Figure = readonly Shape[];

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${radiusX * 2} 0${arc} ${-radiusX * 2} 0z`;
}

export function getRectPath(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - radius * 2, height - radius * 2];
  const topAndRight = `h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}`;
  const bottomAndLeft = `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}`;
  return `M${x + radius} ${y}${topAndRight}${bottomAndLeft}z`;
}

export type Placement = { figure: Figure; x: number; y: number; scale?: number; rotation?: number };

export type Scene = {
  placements: readonly Placement[];
  /** Path data of steam and sound lines. They lie on the background, so they take the theme's color. */
  accentLines?: string;
};

export function SceneShapes({ scene }: { scene: Scene }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {scene.accentLines && <Path d={scene.accentLines} stroke={colors.textSecondary} />}
      {scene.placements.map(({ figure, x, y, scale = 1, rotation = 0 }) => (
        <G
          key={`${x},${y}`}
          transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}
          strokeWidth={2.5 / scale}
        >
          {figure.map(([path, fill]) => (
            <Path key={path} d={path} fill={fill ? ART_COLORS[fill] : 'none'} />
          ))}
        </G>
      ))}
    </>
  );
}

import { useId } from 'react';

import { useTheme } from '@/theme';

import { projectCoordinates } from './mapViewport';
import type { Viewport } from './mapViewport';

interface MapBackgroundProps {
  viewport: Viewport;
}

const LIGHT_PALETTE = { land: '#E7EBF2', road: '#FFFFFF', park: '#CDE8D6', sea: '#CFDFF5' };
const DARK_PALETTE = { land: '#0F1728', road: '#2A3854', park: '#14342B', sea: '#080E1A' };

/** An approximate outline of South Africa, as "longitude,latitude" pairs. */
const COUNTRY_OUTLINE = `16.5,-28.6 17.4,-28.7 19,-28.9 20,-28.4 20,-24.8 20.8,-26 20.7,-26.8
  21.7,-26.8 23,-25.3 25.5,-25.7 25.9,-24.7 27.1,-23.6 29.4,-22.1 31.3,-22.4 32,-24.4 32,-26.8
  32.9,-26.9 32.4,-28.5 31.1,-29.8 30,-31.3 27.9,-33 25.7,-34 22.5,-34 20,-34.8 18.4,-34.2
  17.9,-32.8 18.3,-32.2 17.2,-30.2`;
const MAX_COUNTRY_PIXELS_PER_DEGREE = 150;
const TILE_SIZE = 420;
const BLOCK_OFFSETS = [42, 84, 126, 168, 210, 252, 294, 336, 378, 420, 0];

/** The country's outline when zoomed out, and a generic street grid otherwise. */
export function MapBackground({ viewport }: MapBackgroundProps) {
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const patternId = useId();
  const unit = projectCoordinates({ ...viewport, x: 0, y: 0 }, { lat: 1, lng: 1 });

  return (
    <svg aria-hidden width="100%" height="100%" style={{ background: palette.sea }}>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-9)"
        x={viewport.x % TILE_SIZE}
        y={viewport.y % TILE_SIZE}
        width={TILE_SIZE}
        height={TILE_SIZE}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={palette.land} />
        <rect x={42} y={210} width={84} height={84} fill={palette.park} />
        <g stroke={palette.road}>
          {BLOCK_OFFSETS.map((offset) => (
            <path
              key={offset}
              d={`M${offset} 0v${TILE_SIZE}M0 ${offset}h${TILE_SIZE}`}
              strokeWidth={3}
            />
          ))}
          <path
            d={`M168 0v${TILE_SIZE}M378 0v${TILE_SIZE}M0 126h${TILE_SIZE}M0 336h${TILE_SIZE}`}
            strokeWidth={8}
          />
        </g>
      </pattern>
      {viewport.pixelsPerDegree > MAX_COUNTRY_PIXELS_PER_DEGREE ? (
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      ) : (
        <polygon
          points={COUNTRY_OUTLINE}
          transform={`translate(${viewport.x} ${viewport.y}) scale(${unit.x} ${unit.y})`}
          fill={palette.land}
          stroke={palette.road}
          strokeWidth={3}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      )}
    </svg>
  );
}

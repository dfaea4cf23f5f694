import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { Viewpoint } from '@/domain/signals/pose';
import { artworkColors as colors } from '@/theme/colors';

import { CROSSING_OFFSET } from './geometry';

// The layers of the figure, shared by the animated signaller and the thumbnail. Shapes of one color
// are merged into one path, because the chart mounts dozens of figures.

type ViewpointProps = { viewpoint: Viewpoint };

/** Supplies the outline that every layer inherits. */
export function Outline({ children }: { children: ReactNode }): ReactElement {
  return (
    <G stroke={colors.outline} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
      {children}
    </G>
  );
}

const TROUSERS = 'M180 282H240L243 380H216L210 312L204 380H177Z';
const COLLARS: Record<Viewpoint, string> = {
  front: 'M190 187L210 217L230 187L220 186L210 200L200 186ZM210 213L203 228L210 225L217 228Z',
  back: 'M191 186H229V216H191Z',
};

export function BodyArtwork({ viewpoint }: ViewpointProps): ReactElement {
  return (
    <>
      <Path
        d="M148 392a62 8 0 1 0 124 0a62 8 0 1 0-124 0"
        fill={colors.outline}
        fillOpacity={0.14}
        stroke="none"
      />
      <Path d="M201 172H219V202H201Z" fill={colors.skin} />
      <Path
        d="M179 200Q179 187 194 187H200L210 200L220 187H226Q241 187 241 200V284H179Z"
        fill={colors.white}
      />
      <Path
        d="M180.3 226H239.7M180.3 241H239.7M180.3 256H239.7M180.3 271H239.7"
        stroke={colors.blue}
        strokeWidth={5}
        strokeLinecap="butt"
      />
      <Path d={TROUSERS + COLLARS[viewpoint]} fill={colors.navy} />
      <Path
        d="M204 380V391H170Q169 380 181 380ZM216 380V391H250Q251 380 239 380Z"
        fill={colors.outline}
      />
    </>
  );
}

export function HeadArtwork({ viewpoint }: ViewpointProps): ReactElement {
  return (
    <>
      <Path d="M185 155a25 25 0 1 0 50 0a25 25 0 1 0-50 0" fill={colors.skin} />
      {viewpoint === 'front' ? (
        <>
          <Path d="M194 165h.1M226 165h.1" stroke={colors.blush} strokeWidth={8} />
          <Path
            d="M199 157a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0M218 157a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0M203 167Q210 173 217 167Q210 173 203 167"
            fill={colors.outline}
          />
        </>
      ) : (
        <Path
          d="M187 145A25 25 0 0 0 189 168Q210 178 231 168A25 25 0 0 0 233 145Z"
          fill={colors.hair}
        />
      )}
      <Path d="M186 140Q176 136 181 127Q210 114 239 127Q244 136 234 140Z" fill={colors.white} />
      <Path d="M185 138H235V147H185Z" fill={colors.navy} />
    </>
  );
}

/** Drawn in arm coordinates: the pivot is the origin and the arm points down. */
export function ClothArtwork(): ReactElement {
  return (
    <>
      <Path d="M1 116C20 112 38 120 57 116V172C38 176 20 168 1 172Z" fill={colors.yellow} />
      <Path d="M2 118L54.5 171.3C37 174 20 167 2 170.6Z" fill={colors.red} stroke="none" />
    </>
  );
}

/** Drawn in arm coordinates. It is symmetric, so both arms use it unmirrored. */
export function ArmArtwork(): ReactElement {
  return (
    <>
      <Path d="M-2.5 80V174a2.5 2.5 0 0 0 5 0V80Z" fill={colors.wood} strokeWidth={2} />
      <Path d="M-9.5 84a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0" fill={colors.skin} />
      <Path d="M-11.5 0A11.5 11.5 0 0 1 11.5 0L9.5 70H-9.5Z" fill={colors.blue} />
      <Path d="M-10 68H10V77H-10Z" fill={colors.white} />
    </>
  );
}

/** The sleeve from the shoulder, at the origin, to the pivot of an arm that crosses the chest. */
export function CrossingSleeveArtwork(): ReactElement {
  const line = `M0 0L${CROSSING_OFFSET.x} ${CROSSING_OFFSET.y}`;
  return (
    <>
      <Path d={line} strokeWidth={25.5} />
      <Path d={line} stroke={colors.blue} strokeWidth={20.5} />
    </>
  );
}

// Lengths are shares of the square that the kanji is written in.

/** A stroke smaller than this is a tap, and has no direction. Higher is more lenient. */
export const TAP_SIZE = 0.02;

/** Movements smaller than this are smoothed away. Higher is more lenient. */
export const TREMOR = 0.04;

/** How far the alignment resists stretching one way only. Lower is more lenient. */
export const STIFFNESS = 0.05;

/** The change of width against height that is undone. Higher is more lenient. */
export const MAX_STRETCH = 1.8;

/** The slope of slant or tilt that is straightened. Higher is more lenient. */
export const MAX_SLANT = 0.35;

/** A stroke with a smaller radius is a dot, which may be tapped. Higher is more lenient. */
export const DOT_RADIUS = 0.075;

/** Added to a stroke's size before its shape is judged. Higher is more lenient to short strokes. */
export const SHAPE_SLACK = 0.06;

/** What shape adds to the cost of a pair, beside their distance. Lower is more lenient. */
export const OUTLINE_WEIGHT = 2;
export const SHAPE_WEIGHT = 0.03;

/** The cost that another order must save for each stroke it moves. Higher is more lenient. */
export const ORDER_MARGIN = 0.004;

/** How much better a dot must fit backwards: about a cosine. Higher is more lenient. */
export const DOT_DIRECTION_MARGIN = 0.25;

/**
 * A stroke above this is doubtful, and two such make another kanji. A long stroke at a right angle
 * to its model scores about 0.6. Higher is more lenient.
 */
export const MAX_SHAPE_ERROR = 0.42;

/** A kanji's only doubtful stroke is refused above this. Higher is more lenient. */
export const MAX_LONE_SHAPE_ERROR = 0.52;

/** A stroke that strays this far from straight has a corner. Higher is more lenient. */
export const CORNER_BEND = 0.16;

/** A stroke that strays less than this is straight. Lower is more lenient. */
export const STRAIGHT_BEND = 0.035;

/** How far a stroke's centre may be from its model's. Higher is more lenient. */
export const MAX_DISPLACEMENT = 0.25;

/** The root of the mean cost of all strokes. Higher is more lenient. */
export const MAX_OVERALL_ERROR = 0.15;

/** Up to this many strokes, one bar or crossing can make another kanji. Lower is more lenient. */
export const SIMPLE_KANJI_STROKES = 5;

/** One bar is plainly longer than another at this ratio. Higher is more lenient. */
export const PLAINLY_LONGER = 1.2;

/** A stroke that goes this far past another plainly crosses it. Higher is more lenient. */
export const PLAINLY_CROSSES = 0.155;

/** A stroke that goes less far past another stops at it. Lower is more lenient. */
export const TOUCHING = 0.03;

/** An end this close to another stroke was aimed at it. Lower is more lenient. */
export const NEARBY = 0.12;

/** Two strokes with this gap were not meant to meet. Higher is more lenient. */
export const PLAINLY_APART = 0.14;

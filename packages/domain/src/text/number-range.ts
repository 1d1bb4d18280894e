import { type Type, type } from 'arktype';

/** An inclusive range. One constant gives the API its validation and a form its error message. */
export interface NumberRange {
  min: number;
  max: number;
}

export function createNumberSchema({ min, max }: NumberRange): Type<number> {
  return type.number.atLeast(min).atMost(max);
}

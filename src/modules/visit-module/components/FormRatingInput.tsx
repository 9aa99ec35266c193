import type { ReactElement } from 'react';

import { RatingInput } from '@/components/RatingInput';
import type { RatingCategory } from '@/types/records';

import { useVisitField } from '../hooks/useVisitField';

interface FormRatingInputProps {
  name: RatingCategory | `items.${number}.rating`;
  label: string;
}

export function FormRatingInput({ name, label }: FormRatingInputProps): ReactElement {
  const [rating, setRating] = useVisitField(name);
  return <RatingInput label={label} rating={rating} onChange={setRating} />;
}

import { PUBLISH_SECTIONS } from './publishSections';
import type { Section } from './section';

export const SECTION_GROUPS: { heading?: string; sections: Section[] }[] = [
  { heading: 'Publish', sections: PUBLISH_SECTIONS },
];

export const SECTIONS = SECTION_GROUPS.flatMap((group) => group.sections);

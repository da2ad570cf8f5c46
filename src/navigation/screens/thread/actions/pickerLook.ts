import type {IconName} from 'src/components/labels/Icon';
import type {PickerKind} from 'src/domain/manage/choices';

type PickerLook = {title: string; plural: string; icon: IconName};

export const PICKERS: Record<PickerKind, PickerLook> = {
  labels: {title: 'Labels', plural: 'labels', icon: 'pricetag-outline'},
  assignees: {title: 'Assignees', plural: 'people', icon: 'person-outline'},
  reviewers: {
    title: 'Reviewers',
    plural: 'people or teams',
    icon: 'eye-outline',
  },
  milestone: {title: 'Milestone', plural: 'milestones', icon: 'flag-outline'},
};

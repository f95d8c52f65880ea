import type { Position } from '../recognition';
import { DEFAULT_RADIUS_M, type Template, type Workplace } from '../records';
import { accept, refuse, type Result } from '../result';
import { asFromTo, asTemplateHours, templatesAt, type FromTo } from '../templates';
import { isSameName, type TemplateFields, type WorkplaceFields } from '../workplaces';
import {
  checkField,
  problemOf,
  readCoordinates,
  readNumber,
  readRequiredText,
  type FieldProblem,
  type Parsed,
} from './parse';
import type { RateFrom } from '../rates';

export interface TemplateForm {
  /** Null until the template is saved. */
  id: string | null;
  label: string;
  hours: FromTo;
  /** Only ticked ones are saved. */
  isTicked: boolean;
}

/** A workplace as typed. */
export interface WorkplaceForm {
  name: string;
  color: string;
  rate: string;
  /** From when a changed rate holds. */
  rateFrom: RateFrom;
  /** Until a search has ended, saving would lose the location. */
  locationSearch: 'none' | 'addressTyped' | 'searching';
  coordinates: string;
  radius: string;
  templates: TemplateForm[];
}

export type WorkplaceProblems = Partial<Record<keyof WorkplaceForm, FieldProblem>>;

export interface WorkplaceDetails {
  fields: WorkplaceFields;
  rateFrom: RateFrom;
  templates: TemplateFields[];
}

export function emptyWorkplaceForm(color: string): WorkplaceForm {
  return {
    name: '',
    color,
    rate: '',
    rateFrom: 'thisMonth',
    locationSearch: 'none',
    coordinates: '',
    radius: String(DEFAULT_RADIUS_M),
    templates: [],
  };
}

export function workplaceFormOf(
  workplace: Workplace,
  templates: Template[],
  decimalMark: string,
): WorkplaceForm {
  const { name, color, hourlyRate, lat, lon, radiusM } = workplace;
  return {
    name,
    color,
    rate: hourlyRate?.toFixed(2).replace('.', decimalMark) ?? '',
    rateFrom: 'thisMonth',
    locationSearch: 'none',
    coordinates: lat === null || lon === null ? '' : `${lat}, ${lon}`,
    radius: String(radiusM),
    templates: templatesAt(workplace.id, templates).map((template) => ({
      id: template.id,
      label: template.label,
      hours: asFromTo(template),
      isTicked: true,
    })),
  };
}

/** For a position that the phone found. Six decimal places are about ten centimetres. */
export function writeCoordinates({ lat, lon }: Position): string {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}

/** `defaultLabel` labels the templates that were left unnamed. */
export function readWorkplaceForm(
  form: WorkplaceForm,
  takenNames: string[],
  defaultLabel: (hours: FromTo) => string,
): Result<WorkplaceDetails, WorkplaceProblems> {
  const name = readName(form.name, takenNames);
  const search: Parsed<null> =
    form.locationSearch === 'none' ? accept(null) : refuse({ kind: form.locationSearch });
  const rate = readRate(form.rate);
  const position = isBlank(form.coordinates) ? accept(null) : readCoordinates(form.coordinates);
  const radius = isBlank(form.radius)
    ? accept(DEFAULT_RADIUS_M)
    : readNumber('radiusM', form.radius);
  const templates = readTemplates(form.templates, defaultLabel);

  if (!name.ok || !rate.ok || !search.ok || !position.ok || !radius.ok || !templates.ok) {
    return refuse({
      name: problemOf(name),
      rate: problemOf(rate),
      locationSearch: problemOf(search),
      coordinates: problemOf(position),
      radius: problemOf(radius),
      templates: problemOf(templates),
    });
  }
  const fields = {
    name: name.value,
    color: form.color,
    hourlyRate: rate.value,
    lat: position.value?.lat ?? null,
    lon: position.value?.lon ?? null,
    radiusM: radius.value,
  };
  return accept({ fields, rateFrom: form.rateFrom, templates: templates.value });
}

function readName(typed: string, takenNames: string[]): Parsed<string> {
  const isTaken = takenNames.some((name) => isSameName(name, typed));
  return isTaken ? refuse({ kind: 'nameTaken' }) : readRequiredText('workplaceName', typed);
}

export function readRate(typed: string): Parsed<number | null> {
  return isBlank(typed) ? accept(null) : readNumber('hourlyRate', typed);
}

export function readTemplateForm({ id, label, hours }: TemplateForm): Parsed<TemplateFields> {
  const { startTime, durationMin } = asTemplateHours(hours);
  const checkedLabel = checkField('templateLabel', label);
  const checkedMinutes = checkField('durationMin', durationMin);
  if (!checkedLabel.ok) return checkedLabel;
  return checkedMinutes.ok
    ? accept({ id, label: checkedLabel.value, startTime, durationMin })
    : checkedMinutes;
}

function readTemplates(
  forms: TemplateForm[],
  defaultLabel: (hours: FromTo) => string,
): Parsed<TemplateFields[]> {
  const templates = [];
  for (const form of forms.filter(({ isTicked }) => isTicked)) {
    const template = readTemplateForm(
      isBlank(form.label) ? { ...form, label: defaultLabel(form.hours) } : form,
    );
    if (!template.ok) return template;
    templates.push(template.value);
  }
  return accept(templates);
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

import {string} from 'yup';

export const hexColorSchema = string()
  .matches(/^#[0-9a-f]{6}$/i)
  .required();

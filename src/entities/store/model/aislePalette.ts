export const AISLE_PALETTE = [
  {name: 'Red', color: '#F2706B'},
  {name: 'Orange', color: '#F79A4D'},
  {name: 'Amber', color: '#F5C242'},
  {name: 'Lime', color: '#A9D14B'},
  {name: 'Green', color: '#4FC27C'},
  {name: 'Teal', color: '#3EC4B4'},
  {name: 'Sky', color: '#55B8F0'},
  {name: 'Blue', color: '#6E9BF5'},
  {name: 'Indigo', color: '#9590F2'},
  {name: 'Violet', color: '#BC86EE'},
  {name: 'Pink', color: '#EE85C0'},
  {name: 'Stone', color: '#B5A693'},
];

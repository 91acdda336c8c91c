/** Coarse model-written outlines of well-known habitats. None is a real boundary. */
export const habitatOutlines = [
  {
    name: 'Western Ghats rain forests',
    hi: 'पश्चिमी घाट के वर्षावन',
    biome: 'Tropical moist broadleaf forests',
    color: '#2E7D32',
    ring: '73.3 19.8,73.8 19.8,73.9 17.5,74.6 15.6,75.5 13.6,76.2 12.2,76.9 11.4,76.8 10.8,77.5 10.2,77.5 9.4,77.4 8.4,77.1 8.6,76.7 9.9,76.3 10.8,75.6 11.9,74.9 13.3,74.2 15.2,73.5 17.3',
  },
  {
    name: 'Central Indian sal and teak forests',
    hi: 'मध्य भारत के साल और सागौन के वन',
    biome: 'Tropical dry broadleaf forests',
    color: '#9E9D24',
    ring: '76.8 21.5,78 22.7,80.2 23.6,82.4 24,84.5 23.4,86.7 22.2,85.5 20.7,83.4 19,81.6 18,79.8 19,78.8 20.8',
  },
  {
    name: 'Deccan thorn scrub',
    hi: 'दक्कन की कँटीली झाड़ियाँ',
    biome: 'Deserts and xeric shrublands',
    color: '#C49A4A',
    ring: '74.5 19.6,76 19.2,77.3 17.2,78.6 15.5,78.6 13.8,77.4 13.4,76.3 14.4,75.2 16.2,74.4 17.8',
  },
  {
    name: 'Thar desert',
    hi: 'थार मरुस्थल',
    biome: 'Deserts and xeric shrublands',
    color: '#E0A84F',
    ring: '70.3 26.8,71 27.5,72.4 27.8,73.5 28.9,74.6 28.6,74.3 27.2,73 26,71.6 25.1,70.8 25.4,70.35 26',
  },
  {
    name: 'Rann of Kutch salt marsh',
    hi: 'कच्छ का रण',
    biome: 'Flooded grasslands and savannas',
    color: '#7FB8C9',
    ring: '69.1 23.8,69.6 24.1,70.6 24.1,71.2 24,71.7 23.4,71.2 23.1,70.7 23.55,69.8 23.55',
  },
  {
    name: 'Western Himalayan oak and conifer forests',
    hi: 'पश्चिमी हिमालय के बांज और शंकुधारी वन',
    biome: 'Temperate forests',
    color: '#00796B',
    ring: '75.2 33.3,76.3 33,77.6 32,78.6 31.1,79.8 30.3,79.9 29.5,79.1 29.6,77.8 30.6,76.5 31.9,75.2 32.8',
  },
  {
    name: 'Brahmaputra floodplain',
    hi: 'ब्रह्मपुत्र का कछार',
    biome: 'Tropical moist broadleaf forests',
    color: '#66A63A',
    ring: '90.2 26.1,90.4 26.55,92.4 26.7,93.8 27,95.3 27.9,95.7 27.6,94.4 26.7,93.2 26.4,91.6 26.05',
  },
  {
    name: 'Sundarbans mangroves',
    hi: 'सुंदरबन के मैंग्रोव',
    biome: 'Mangroves',
    color: '#B5528F',
    ring: '88.1 21.7,88.3 22.1,88.7 22.25,88.96 22.15,89.02 21.68,88.6 21.56',
  },
];

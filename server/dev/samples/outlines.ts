/**
 * Coarse model-written outlines of well-known areas, so that every map layer has content without
 * reference data. A ring is a list of "longitude latitude" pairs. None is a real boundary, and
 * there is no state or national border among them.
 */

export const districtOutlines = [
  {
    name: 'Wayanad',
    hi: 'वायनाड',
    state: 'Kerala',
    ring: '75.78 11.84,75.92 11.95,76.1 11.97,76.12 11.86,76.3 11.8,76.44 11.66,76.25 11.56,76.18 11.45,76.02 11.5,75.9 11.66',
  },
  {
    name: 'The Nilgiris',
    hi: 'नीलगिरि',
    state: 'Tamil Nadu',
    ring: '76.25 11.55,76.44 11.65,76.56 11.7,76.62 11.6,76.85 11.6,77.01 11.52,76.9 11.35,76.7 11.22,76.45 11.2,76.52 11.36',
  },
  {
    name: 'Idukki',
    hi: 'इडुक्की',
    state: 'Kerala',
    ring: '76.63 9.9,76.8 10.1,77 10.22,77.18 10.35,77.28 10.2,77.25 9.9,77.2 9.6,77.4 9.52,77.25 9.28,76.95 9.45,76.82 9.75',
  },
  {
    name: 'Kodagu',
    hi: 'कोडगु',
    state: 'Karnataka',
    ring: '75.38 12.42,75.62 12.55,75.72 12.7,75.92 12.82,76.02 12.55,75.95 12.32,76.18 12.1,76.08 11.98,75.85 11.96,75.58 12.15',
  },
  {
    name: 'Uttara Kannada',
    hi: 'उत्तर कन्नड़',
    state: 'Karnataka',
    ring: '74.1 14.88,74.28 15.1,74.3 15.5,74.65 15.48,74.95 15.2,75.08 14.85,75.05 14.45,74.75 14.2,74.6 13.92,74.42 14.3,74.28 14.68',
  },
  {
    name: 'Bengaluru Urban',
    hi: 'बेंगलुरु शहरी',
    state: 'Karnataka',
    ring: '77.33 12.95,77.42 13.15,77.58 13.23,77.72 13.12,77.79 12.95,77.82 12.78,77.7 12.66,77.55 12.72,77.44 12.82',
  },
  {
    name: 'Pune',
    hi: 'पुणे',
    state: 'Maharashtra',
    ring: '73.33 18.6,73.55 19.05,73.85 19.38,74.25 19.22,74.45 18.75,74.75 18.45,75.15 18.15,75 17.9,74.3 18.08,73.65 18.02,73.42 18.3',
  },
  {
    name: 'Chandrapur',
    hi: 'चंद्रपुर',
    state: 'Maharashtra',
    ring: '78.82 20.3,79.05 20.6,79.5 20.7,79.92 20.7,79.97 20.3,79.78 19.9,79.75 19.58,79.25 19.48,78.92 19.62,79.12 19.95',
  },
  {
    name: 'Mandla',
    hi: 'मंडला',
    state: 'Madhya Pradesh',
    ring: '79.97 22.8,80.25 23.1,80.5 23.18,80.6 22.85,80.95 22.68,81.18 22.48,80.95 22.25,80.5 22.2,80.05 22.25,80.1 22.55',
  },
  {
    name: 'Bharatpur',
    hi: 'भरतपुर',
    state: 'Rajasthan',
    ring: '76.92 27.1,77.12 27.32,77.45 27.38,77.65 27.28,77.62 27.08,77.75 26.98,77.45 26.75,77.22 26.72,77.08 26.9',
  },
  {
    name: 'Sawai Madhopur',
    hi: 'सवाई माधोपुर',
    state: 'Rajasthan',
    ring: '76 26.3,76.2 26.48,76.5 26.7,76.92 26.62,76.7 26.3,76.88 26.1,76.58 25.85,76.35 25.75,76.1 26',
  },
  {
    name: 'Golaghat',
    hi: 'गोलाघाट',
    state: 'Assam',
    ring: '93.3 26.6,93.35 26.74,93.7 26.8,94.02 26.78,94.15 26.48,93.98 26.15,93.75 25.85,93.68 26.05,93.8 26.35,93.6 26.56',
  },
  {
    name: 'Nainital',
    hi: 'नैनीताल',
    state: 'Uttarakhand',
    ring: '78.86 29.42,79.08 29.6,79.4 29.55,79.68 29.55,79.88 29.35,79.95 29.05,79.65 28.99,79.3 29.15,79.02 29.28',
  },
];

export const zoneOutlines = [
  {
    name: 'Kaziranga National Park',
    hi: 'काज़ीरंगा राष्ट्रीय उद्यान',
    state: 'Assam',
    designation: 'National Park',
    ring: '93.09 26.58,93.18 26.66,93.33 26.72,93.5 26.76,93.6 26.72,93.58 26.64,93.42 26.59,93.25 26.57,93.14 26.56',
  },
  {
    name: 'Kanha National Park',
    hi: 'कान्हा राष्ट्रीय उद्यान',
    state: 'Madhya Pradesh',
    designation: 'National Park',
    ring: '80.45 22.25,80.52 22.38,80.68 22.42,80.8 22.3,81.02 22.26,81.04 22.14,80.88 22.1,80.7 22.17,80.55 22.15',
  },
  {
    name: 'Ranthambore National Park',
    hi: 'रणथंभौर राष्ट्रीय उद्यान',
    state: 'Rajasthan',
    designation: 'National Park',
    ring: '76.37 26,76.42 26.08,76.5 26.15,76.6 26.14,76.62 26.04,76.54 25.95,76.44 25.92',
  },
  {
    name: 'Jim Corbett National Park',
    hi: 'जिम कॉर्बेट राष्ट्रीय उद्यान',
    state: 'Uttarakhand',
    designation: 'National Park',
    ring: '78.74 29.56,78.82 29.64,78.96 29.65,79.1 29.59,79.14 29.48,79.02 29.42,78.86 29.44',
  },
  {
    name: 'Gir National Park',
    hi: 'गिर राष्ट्रीय उद्यान',
    state: 'Gujarat',
    designation: 'National Park',
    ring: '70.48 21.18,70.58 21.3,70.8 21.28,71.05 21.2,71.22 21.1,71.1 20.98,70.85 20.97,70.65 21.07',
  },
  {
    name: 'Periyar Tiger Reserve',
    hi: 'पेरियार बाघ अभयारण्य',
    state: 'Kerala',
    designation: 'Tiger Reserve',
    ring: '76.96 9.45,77.08 9.55,77.18 9.61,77.34 9.58,77.41 9.5,77.33 9.36,77.24 9.29,77.12 9.39',
  },
  {
    name: 'Bandipur National Park',
    hi: 'बांदीपुर राष्ट्रीय उद्यान',
    state: 'Karnataka',
    designation: 'National Park',
    ring: '76.22 11.88,76.36 11.95,76.52 11.88,76.6 11.74,76.84 11.68,76.8 11.6,76.58 11.63,76.42 11.72',
  },
  {
    name: 'Nagarahole National Park',
    hi: 'नागरहोल राष्ट्रीय उद्यान',
    state: 'Karnataka',
    designation: 'National Park',
    ring: '76.03 12.2,76.14 12.26,76.26 12.16,76.3 11.98,76.2 11.87,76.11 11.92,76.08 12.05',
  },
  {
    name: 'Silent Valley National Park',
    hi: 'साइलेंट वैली राष्ट्रीय उद्यान',
    state: 'Kerala',
    designation: 'National Park',
    ring: '76.38 11.1,76.39 11.19,76.44 11.22,76.49 11.18,76.48 11.09,76.43 11.06',
  },
  {
    name: 'Anamalai Tiger Reserve',
    hi: 'अनामलाई बाघ अभयारण्य',
    state: 'Tamil Nadu',
    designation: 'Tiger Reserve',
    ring: '76.82 10.3,76.83 10.5,77 10.48,77.2 10.46,77.35 10.38,77.3 10.26,77.15 10.34,76.98 10.23',
  },
  {
    name: 'Tadoba Andhari Tiger Reserve',
    hi: 'ताडोबा अंधारी बाघ अभयारण्य',
    state: 'Maharashtra',
    designation: 'Tiger Reserve',
    ring: '79.23 20.32,79.3 20.42,79.42 20.38,79.52 20.24,79.55 20.1,79.42 20.08,79.32 20.19',
  },
  {
    name: 'Sanjay Gandhi National Park',
    hi: 'संजय गांधी राष्ट्रीय उद्यान',
    state: 'Maharashtra',
    designation: 'National Park',
    ring: '72.87 19.22,72.89 19.28,72.94 19.29,72.97 19.23,72.94 19.16,72.89 19.14',
  },
  {
    name: 'Similipal National Park',
    hi: 'सिमलीपाल राष्ट्रीय उद्यान',
    state: 'Odisha',
    designation: 'National Park',
    ring: '86.1 21.8,86.18 22.05,86.4 22.14,86.6 21.98,86.6 21.7,86.42 21.5,86.2 21.56',
  },
  {
    name: 'Great Himalayan National Park',
    hi: 'ग्रेट हिमालयन राष्ट्रीय उद्यान',
    state: 'Himachal Pradesh',
    designation: 'National Park',
    ring: '77.42 31.72,77.5 31.88,77.68 31.93,77.84 31.84,77.78 31.7,77.58 31.63',
  },
  {
    name: 'Hemis National Park',
    hi: 'हेमिस राष्ट्रीय उद्यान',
    state: 'Ladakh',
    designation: 'National Park',
    ring: '77 33.95,77.25 34.14,77.52 34.06,77.72 33.85,77.7 33.5,77.4 33.42,77.12 33.65',
  },
  {
    name: 'Desert National Park',
    hi: 'मरु राष्ट्रीय उद्यान',
    state: 'Rajasthan',
    designation: 'National Park',
    ring: '70.42 26.75,70.62 26.85,70.78 26.65,70.72 26.25,70.62 25.9,70.42 25.92,70.38 26.35',
  },
  {
    name: 'Sundarbans National Park',
    hi: 'सुंदरबन राष्ट्रीय उद्यान',
    state: 'West Bengal',
    designation: 'National Park',
    ring: '88.7 21.95,88.78 22.12,88.95 22.1,89 21.9,88.98 21.68,88.82 21.6,88.7 21.7',
  },
  {
    name: 'Gulf of Mannar Marine National Park',
    hi: 'मन्नार की खाड़ी समुद्री राष्ट्रीय उद्यान',
    state: 'Tamil Nadu',
    designation: 'National Park',
    ring: '78.22 8.85,78.42 9.06,78.85 9.2,79.24 9.25,79.25 9.16,78.88 9.08,78.5 8.95,78.28 8.78',
  },
  {
    name: 'Keoladeo National Park',
    hi: 'केवलादेव राष्ट्रीय उद्यान',
    state: 'Rajasthan',
    designation: 'Ramsar Site',
    ring: '77.485 27.17,77.505 27.2,77.535 27.19,77.555 27.15,77.54 27.12,77.505 27.135',
  },
  {
    name: 'Chilika Lake',
    hi: 'चिल्का झील',
    state: 'Odisha',
    designation: 'Ramsar Site',
    ring: '85.1 19.52,85.18 19.72,85.36 19.86,85.52 19.9,85.6 19.8,85.48 19.67,85.28 19.58,85.16 19.48',
  },
  {
    name: 'Loktak Lake',
    hi: 'लोकटक झील',
    state: 'Manipur',
    designation: 'Ramsar Site',
    ring: '93.77 24.52,93.78 24.6,93.84 24.63,93.88 24.56,93.87 24.46,93.81 24.44',
  },
  {
    name: 'Nal Sarovar',
    hi: 'नल सरोवर',
    state: 'Gujarat',
    designation: 'Ramsar Site',
    ring: '71.97 22.8,72.01 22.87,72.07 22.84,72.09 22.75,72.04 22.7,71.99 22.73',
  },
  {
    name: 'Vedanthangal',
    hi: 'वेदांतंगल',
    state: 'Tamil Nadu',
    designation: 'Ramsar Site',
    ring: '79.856 12.545',
  },
  {
    name: 'Kadalundi-Vallikkunnu Community Reserve',
    hi: 'कडलुंडी-वल्लिक्कुन्नु सामुदायिक रिज़र्व',
    state: 'Kerala',
    designation: 'Community Reserve',
    ring: '75.832 11.128',
  },
];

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

export const rangeOutlines = [
  {
    scientificName: 'Panthera tigris',
    rings: [
      '74.2 15.6,75 15.4,77.4 12,77.6 9.2,77.1 8.6,76.2 11,75 13.2',
      '76.2 26.3,77.2 26.2,81.5 24.2,86.6 22.2,83 19.5,79 18.8,76.8 21.3,78 23.5',
      '77.9 30.2,79.6 29.5,80 28.8,79.3 28.9,78 29.7',
      '90.6 26.6,93.8 27,94 26.5,92.2 26.2',
      '88.4 22.1,88.96 22.15,89 21.6,88.4 21.6',
    ],
  },
  {
    scientificName: 'Elephas maximus',
    rings: [
      '74.5 15.3,75.8 13.5,78 12.6,77.6 9,77.1 8.6,76 11.2,74.9 13.4',
      '83 22.8,86.8 23,86.6 20.8,84 19.8',
      '77.8 30.3,79.6 29.4,79.4 28.9,78 29.7',
      '90.1 26.6,95.5 27.9,94.2 26,90.3 25.4',
    ],
  },
  {
    scientificName: 'Rhinoceros unicornis',
    rings: ['89.2 26.7,91 26.7,93.7 26.9,93.7 26.5,92 26.1,89.3 26.45'],
  },
  { scientificName: 'Panthera leo', rings: ['70.2 21.3,70.6 21.7,71.8 21.6,71.8 21.15,70.8 20.8'] },
  {
    scientificName: 'Macaca silenus',
    rings: ['74.5 14.5,75 14.4,76.7 11.3,77.5 9.6,77.4 8.5,77 8.8,76.2 10.9,74.9 13.3'],
  },
  {
    scientificName: 'Buceros bicornis',
    rings: [
      '73.4 17.8,74 17.6,76.9 11.3,77.5 8.6,77 8.8,75.6 11.9,74.2 15',
      '90.2 26.6,95.6 28,94.3 25.6,90.4 25.4',
    ],
  },
  { scientificName: 'Ardeotis nigriceps', rings: ['70.4 26.9,71.9 27.4,72.1 26.7,70.7 25.9'] },
  {
    scientificName: 'Pavo cristatus',
    rings: [
      '70.3 21.4,71 25.5,73.8 29.2,76 31.6,79.5 28.9,84 26.6,87.5 24.5,86.4 21,82 17.2,80 15.4,79.6 10.8,77.5 8.4,74.8 13.4,73 19.5,72.6 22.2',
    ],
  },
];

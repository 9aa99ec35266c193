import { formatCount, formatInteger } from '../numbers';

export const placeImport = {
  title: 'Import places',
  guide: {
    title: 'Bring your saved places',
    message: 'The file never leaves this phone.',
    sourceLabel: 'Where your places are',
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    openTakeout: 'Open Google Takeout',
    formatLimits: (sizeMb: number, rowCount: number) =>
      `CSV, JSON or GeoJSON, up to ${sizeMb} MB and ${formatCount(rowCount, 'row')}.`,
    sources: {
      google: {
        label: 'Google',
        steps: [
          'In Google Takeout, select only “Saved” and “Maps (your places)”, then create the export.',
          'Download the zip file that Google sends you, and tap it in your Files app to unpack it.',
          'Choose Saved Places.json, Reviews.json or one of your lists, such as Want to go.csv.',
        ],
      },
      mapstr: {
        label: 'Mapstr',
        steps: [
          'In Mapstr, open the settings of your profile and export your data.',
          'Save the GeoJSON or CSV file to this phone. GeoJSON also has the map positions.',
          'Choose that file. Places to eat and drink are ticked for you.',
        ],
      },
      spreadsheet: {
        label: 'Spreadsheet',
        steps: [
          'Give each place a row, under a column headed Name.',
          'Add Cuisine, Area, Address, Website, Phone, Latitude, Longitude, Status or Notes if you like. Other columns go into the notes.',
          'Save it as “CSV UTF-8” and choose that file.',
        ],
      },
    },
  },
  errors: {
    unreadable: {
      title: "Couldn't open that file",
      message: 'If it is in cloud storage, download it to this phone and choose it again.',
    },
    archive: {
      title: 'That is a zip file',
      message: 'Tap it in your Files app to unpack it, then choose a CSV or JSON file from inside.',
    },
    workbook: {
      title: 'That is a spreadsheet workbook',
      message: 'Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.',
    },
    notUtf8: {
      title: "That file isn't UTF-8 text",
      message:
        'Its names would be garbled. Open it in a spreadsheet app, save it as “CSV UTF-8” and choose that file.',
    },
    noNameColumn: {
      title: 'That file has no name column',
      message: 'Put the heading “Name” above the names of your places, then choose it again.',
    },
    invalidJson: {
      title: 'That JSON file is damaged',
      message: 'It may have been cut short or edited. Download or export it again.',
    },
    noPlaces: {
      title: 'That file has no places in it',
      message: 'Choose a file of saved places from Google Takeout, Mapstr or a spreadsheet.',
    },
    formatTooLarge: (sizeMb: number) => ({
      title: 'That file is too large',
      message: `The limit is ${sizeMb} MB. Split it into smaller files and import them one by one.`,
    }),
    formatTooManyRows: (rowCount: number) => ({
      title: 'That file has too many rows',
      message: `The limit is ${formatCount(rowCount, 'row')}. Split it into smaller files and import them one by one.`,
    }),
    formatUnpairedQuote: (rowNumber: number) => ({
      title: `Row ${rowNumber} has a stray quotation mark`,
      message: 'It would run several rows together. Remove it, then choose the file again.',
    }),
  },
  notes: {
    name: 'Full name',
    tags: 'Tags',
    formatLine: (label: string, value: string) => (label ? `${label}: ${value}` : value),
    formatReviewRating: (rating: number) =>
      `${'★'.repeat(rating).padEnd(5, '☆')} ${rating}/5 on Google Maps`,
  },
  preview: {
    sectionLabel: 'What the file holds',
    sections: { new: 'New', unnamed: 'To name', saved: 'Saved', skipped: 'Skipped' },
    sectionHelp: {
      unnamed: 'The file has no name for these. Name the ones you want, and they are added too.',
      saved: 'These are in your diary already, and stay as they are.',
      skipped: "These rows won't be added.",
    },
    formatSection: (label: string, count: number) => `${label} ${formatInteger(count)}`,
    formatSelection: (selectedCount: number, count: number) =>
      `${formatInteger(selectedCount)} of ${formatInteger(count)} selected`,
    selectAll: 'Select all',
    selectNone: 'Select none',
    nothingNew: 'Nothing new in this file',
    unnamedPlace: 'Unnamed place',
    formatAddName: (location: string) => `Add a name for ${location}`,
    formatRename: (name: string) => `Rename ${name}`,
    alreadySaved: 'Already saved',
    formatSavedAs: (name: string) => `Saved as ${name}`,
    formatAdd: (count: number) =>
      count === 0 ? 'Select places to add' : `Add ${formatCount(count, 'place')}`,
    formatUnnamedLeft: (count: number) =>
      `${formatCount(count, 'more place needs', 'more places need')} a name`,
    warnings: {
      name: 'Name shortened; kept whole in notes.',
      position: 'Position unclear; kept in notes.',
      link: 'Link unclear; kept in notes.',
    },
    formatRow: (rowNumber: number) => `Row ${rowNumber}`,
    formatRepeat: (rowNumber: number) => `Same place as row ${rowNumber}, which gets its notes.`,
    skipReasons: {
      unidentified: 'It has no name, address, position or link.',
      extraCells: 'It has more cells than the header. Put quotes round any value with a comma.',
    },
    nameTitle: 'Name this place',
    nameLabel: 'Name',
    openLink: 'Look it up',
  },
  done: {
    formatTitle: (count: number) => `${formatCount(count, 'place')} added`,
    formatMessage: (ideaCount: number, visitedCount: number) =>
      [
        ideaCount > 0 && `${formatCount(ideaCount, 'idea')} to try`,
        visitedCount > 0 && `${formatCount(visitedCount, 'place')} you have been to`,
      ]
        .filter(Boolean)
        .join(' and '),
    seeIdeas: 'See your ideas',
    seePlaces: 'See your places',
    importAnother: 'Import another file',
  },
};

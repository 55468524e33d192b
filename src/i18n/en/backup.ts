export const backup = {
  title: "Backup & restore",
  save: {
    title: "Back up",
    body: "Your labels are stored on this phone only. A backup is one file with every project, list, photo, layout, printer and calibration. Keep it somewhere else.",
    action: "Save backup",
    working: "Making the backup",
    fileName: "Peelwell backup {{date}}",
    handed: "The backup went to the share sheet. Check that it arrived where you sent it.",
    leftOut: "These projects could not be read whole and are not in the backup: {{names}}",
    tooLarge:
      "The backup would be larger than {{max}} MB, which is more than can be restored. Delete some projects with photos, empty Trash and try again.",
    failed: "The backup could not be made. Free some space on the phone and try again.",
  },
  restore: {
    title: "Restore",
    body: "You see what a backup would change before anything does. Projects that it lacks, and newer work on this phone, are kept.",
    action: "Pick a backup file",
    reading: "Reading the backup",
    working: "Restoring",
    previewTitle: "Restore this backup?",
    madeAt: "Made: {{when}}",
    confirm: "Restore",
    nothingNew: "This phone already has everything in this backup.",
    movedToTrash_one:
      "{{count}} project on this phone was deleted later in the backup, and moves to Trash.",
    movedToTrash_other:
      "{{count}} projects on this phone were deleted later in the backup, and move to Trash.",
    keptInTrash_one:
      "{{count}} project from this backup is in this phone's Trash. Restore it there.",
    keptInTrash_other:
      "{{count}} projects from this backup are in this phone's Trash. Restore them there.",
    done: "The backup is restored.",
    notSaved: "The backup is open but not all of it is saved yet. Keep the file.",
    changes: {
      added: "{{number}} added",
      updated: "{{number}} updated",
      unchanged: "{{number}} unchanged",
    },
  },
  kinds: {
    projects: "Projects",
    photos: "Photos",
    layouts: "Layouts",
    printers: "Printers",
    calibrations: "Calibrations",
  },
  items: {
    projects: "project",
    photos: "photo",
    layouts: "layout",
    printers: "printer",
    calibrations: "calibration",
  },
  refusals: {
    "too-large":
      "The file is larger than {{max}} MB, which is more than a backup holds. Nothing was changed.",
    newer: "This backup is from a newer version of Peelwell. Update the app, then restore it.",
    cut: "This backup is cut short or damaged. Copy it to the phone again. Nothing was changed.",
    foreign: "This file is not a Peelwell backup. Pick the .json file that Save backup made.",
    "bad-item": "This backup is damaged: {{item}} {{place}} can't be read. Nothing was changed.",
    "broken-reference":
      "This backup is damaged: it refers to a {{item}} that it doesn't hold. Nothing was changed.",
    failed:
      "The backup could not be read or stored. Nothing was changed. Free some space and try again.",
  },
} as const;

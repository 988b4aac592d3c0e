import { screen } from "@testing-library/react-native";

import { operations } from "../../support/factories";
import { pressByRole } from "../../support/issueList";
import { website } from "../../support/projects";
import { createTestDevice, launchApp } from "../../support/renderApp";

export const ON_WEBSITE = { projectId: website.id, projectKey: "WEB", projectName: "Website" };

export const openTimesheetTab = () => pressByRole("Timesheet", "tab");

/** Today is Thursday, 14 January 2027. addRoutes receives the device before the app is launched. */
export async function renderTimesheet(timeEntries = [], addRoutes = (_device) => {}) {
  jest.setSystemTime(new Date(2027, 0, 14, 12));
  const device = await createTestDevice({ projects: [operations, website] });
  device.data.timeEntries = timeEntries;
  addRoutes(device);
  await launchApp(device);
  await openTimesheetTab();
  return device;
}

export function expectWeekTotal(total) {
  expect(screen.getByLabelText(/^Total/)).toHaveTextContent(`Total${total}`);
}

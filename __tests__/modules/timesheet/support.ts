import { screen } from "@testing-library/react-native";

import { operations } from "../../support/factories";
import { website } from "../../support/projects";
import { createTestDevice, launchApp } from "../../support/renderApp";
import { openTab } from "../../support/userActions";

export const ON_WEBSITE = { projectId: website.id, projectKey: "WEB", projectName: "Website" };

/** Today is Thursday, 14 January 2027. addRoutes receives the device before the app is launched. */
export async function renderTimesheet(timeEntries = [], addRoutes = (_device) => {}) {
  jest.setSystemTime(new Date(2027, 0, 14, 12));
  const device = await createTestDevice({ projects: [operations, website] });
  device.data.timeEntries = timeEntries;
  addRoutes(device);
  await launchApp(device);
  await openTab("Timesheet");
  return device;
}

export function expectWeekTotal(total) {
  expect(screen.getByLabelText(/^Total/)).toHaveTextContent(`Total${total}`);
}

import { z } from "zod";

import { spreadsheetRoutes } from "../spreadsheets";

export const inventoryRoutes = { ...spreadsheetRoutes };

export const inventoryHome = z.object({});

import production from "../app.config.js";

export default production;
